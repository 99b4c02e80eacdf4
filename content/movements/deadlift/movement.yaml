id: deadlift
name: Deadlift
kind: barbell
isMaxTracked: true
cues:
  - Bar over mid-foot
  - Back flat, arms long
  - Push the floor away
  - Stand tall, do not lean back
