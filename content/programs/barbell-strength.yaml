id: barbell-strength
title: Barbell Strength
category: strength
level: beginner
summary: >-
  Three whole-body sessions a week around the squat, bench press and deadlift. Fives build the
  base, triples and doubles sharpen it, and three tests show what you gained.
goals: [strength]
audience: [Strength athletes, Anyone who needs a stronger base]
requirements:
  - You know how to squat, bench press and deadlift. An estimate of each max is enough.
equipment: [Barbell and plates, Rack with safety bars, Bench, Pull-up bar]
weekdays: [mon, wed, fri]
entry: { weeklyTime: 2 h }

workouts:
  squat:
    title: Squat day
    purpose: Drive up the squat, with lighter pressing and rowing behind it.
    notes: Brace before every rep and reach the same depth each time. If a rep grinds, take 5% off for the remaining sets.
    blocks:
      - lower-warm-up
      - title: Main lift
        steps:
          - { movement: back-squat, sets: $sets, reps: $reps, ofMax: $load, rest: 3 min }
      - title: Press and row
        format: superset
        steps:
          - { movement: overhead-press, sets: $extraSets, reps: 6, ofMax: $extraLoad, rest: 60 s }
          - { movement: barbell-row, sets: $extraSets, reps: 8, ofMax: $extraLoad, rest: 90 s }
      - trunk

  bench:
    title: Bench day
    purpose: Drive up the bench press, and practise squatting with a lighter bar.
    notes: Set the safety bars or use a spotter. Touch the same spot on your chest each rep, without a bounce.
    blocks:
      - upper-warm-up
      - title: Main lift
        steps:
          - { movement: bench-press, sets: $sets, reps: $reps, ofMax: $load, rest: 3 min }
      - title: Squat and pull
        steps:
          - { movement: front-squat, sets: $extraSets, reps: 5, ofMax: $extraLoad, rest: 2 min }
          - { movement: pull-up, sets: $extraSets, reps: 6, rest: 90 s, notes: Use a band or add weight to leave two reps in reserve. }

  deadlift:
    title: Deadlift day
    purpose: Drive up the deadlift, and add a second dose of bench press.
    notes: Let the bar settle and set your back before every rep. End the set if your back starts to round.
    blocks:
      - lower-warm-up
      - title: Main lift
        steps:
          - { movement: deadlift, sets: $sets, reps: $reps, ofMax: $load, rest: 3 min }
      - title: Press and trunk
        steps:
          - { movement: bench-press, sets: $extraSets, reps: 8, ofMax: $extraLoad, rest: 2 min }
          - { movement: reverse-lunge, sets: $extraSets, reps: 10, perSide: true, rest: 60 s }
          - { movement: hanging-knee-raise, sets: $extraSets, reps: 10, rest: 60 s }

  test:
    title: Three-rep test
    test: true
    purpose: Find the heaviest clean triple in each lift, and update your maxes from it.
    notes: >-
      Work up in four or five sets of three, and log only the heaviest. Stop when the bar slows,
      not when you fail. Save the estimated max that is offered, and later loads will follow it.
    blocks:
      - lower-warm-up
      - title: Heaviest triples
        clock: countdown
        time: 40 min
        steps:
          - { movement: back-squat, reps: 3, rest: 5 min }
          - { movement: bench-press, reps: 3, rest: 5 min }
          - { movement: deadlift, reps: 3 }

weeks:
  - phase: base # 1
    days:
      - { id: squat-1, workout: squat, sets: 5, reps: 5, load: 70%, extraSets: 3, extraLoad: 62.5% }
      - { id: bench-1, workout: bench, sets: 4, reps: 5, load: 70%, extraSets: 2, extraLoad: 62.5% }
      - { id: test-1, workout: test }
  - phase: base # 2
    days:
      - { id: squat-2, workout: squat, sets: 5, reps: 5, load: 75%, extraSets: 3, extraLoad: 65% }
      - { id: bench-2, workout: bench, sets: 5, reps: 5, load: 75%, extraSets: 3, extraLoad: 65% }
      - { id: deadlift-2, workout: deadlift, sets: 4, reps: 5, load: 75%, extraSets: 3, extraLoad: 65% }
  - phase: base # 3
    days:
      - { id: squat-3, workout: squat, sets: 5, reps: 5, load: 77.5%, extraSets: 4, extraLoad: 67.5% }
      - { id: bench-3, workout: bench, sets: 5, reps: 5, load: 77.5%, extraSets: 4, extraLoad: 67.5% }
      - { id: deadlift-3, workout: deadlift, sets: 4, reps: 5, load: 77.5%, extraSets: 4, extraLoad: 67.5% }
  - phase: base # 4
    deload: true
    days:
      - { id: squat-4, workout: squat, sets: 3, reps: 5, load: 65%, extraSets: 2, extraLoad: 60% }
      - { id: bench-4, workout: bench, sets: 3, reps: 5, load: 65%, extraSets: 2, extraLoad: 60% }
      - { id: test-4, workout: test }
  - phase: build # 5
    days:
      - { id: squat-5, workout: squat, sets: 5, reps: 4, load: 80%, extraSets: 4, extraLoad: 67.5% }
      - { id: bench-5, workout: bench, sets: 5, reps: 4, load: 80%, extraSets: 4, extraLoad: 70% }
      - { id: deadlift-5, workout: deadlift, sets: 4, reps: 4, load: 80%, extraSets: 4, extraLoad: 67.5% }
  - phase: build # 6
    days:
      - { id: squat-6, workout: squat, sets: 6, reps: 3, load: 85%, extraSets: 4, extraLoad: 70% }
      - { id: bench-6, workout: bench, sets: 6, reps: 3, load: 85%, extraSets: 4, extraLoad: 72.5% }
      - { id: deadlift-6, workout: deadlift, sets: 4, reps: 3, load: 85%, extraSets: 4, extraLoad: 70% }
  - phase: peak # 7
    days:
      - { id: squat-7, workout: squat, sets: 4, reps: 2, load: 90%, extraSets: 3, extraLoad: 72.5%, key: true }
      - { id: bench-7, workout: bench, sets: 4, reps: 2, load: 90%, extraSets: 3, extraLoad: 72.5%, key: true }
      - { id: deadlift-7, workout: deadlift, sets: 3, reps: 2, load: 90%, extraSets: 3, extraLoad: 70%, key: true }
  - phase: taper # 8
    days:
      - { id: squat-8, workout: squat, sets: 3, reps: 2, load: 77.5%, extraSets: 2, extraLoad: 60% }
      - { id: bench-8, workout: bench, sets: 3, reps: 2, load: 77.5%, extraSets: 1, extraLoad: 60% }
      - { id: test-8, workout: test }
