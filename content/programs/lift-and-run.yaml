id: lift-and-run
title: Lift and Run
category: hybrid
level: intermediate
summary: >-
  Get stronger and run a faster 5 km in the same ten weeks. Two lifting days and two runs are
  spaced so that heavy legs never come the day before a hard run.
goals: [hybrid, strength, endurance]
audience: [Hybrid athletes, Lifters who run, Runners who lift]
requirements:
  - You have lifted for six months, and can run 5 km without stopping.
equipment: [Barbell and rack, Bench, Dumbbells, Pull-up bar, Running shoes]
weekdays: [mon, wed, thu, sat]
entry: { weeklyTime: 3 h, longestRun: 45 min }

workouts:
  lower:
    title: Heavy lower body
    purpose: Build squat and deadlift strength on few enough reps to leave your legs fit to run.
    notes: Rest fully and keep two reps in reserve. When the last set moves fast two weeks running, raise your max a little.
    blocks:
      - lower-warm-up
      - title: Strength
        steps:
          - { movement: back-squat, sets: $sets, reps: $reps, ofMax: $load, rest: 3 min }
          - { movement: deadlift, sets: $sets, reps: 2, ofMax: $load, rest: 150 s }
          - { movement: calf-raise, sets: 3, reps: 15, rest: 45 s }
      - trunk

  upper:
    title: Heavy upper body
    purpose: Press and pull hard on the day that your legs recover from fast running.
    notes: Use safety bars or a spotter on the bench. Take the second pair to one or two reps short of failure.
    blocks:
      - upper-warm-up
      - title: Bench and row
        format: superset
        steps:
          - { movement: bench-press, sets: $sets, reps: $reps, ofMax: $load, rest: 90 s }
          - { movement: barbell-row, sets: $sets, reps: 8, ofMax: 67.5%, rest: 90 s }
      - title: Press and pull
        format: superset
        steps:
          - { movement: dumbbell-press, sets: 3, reps: 10, rest: 60 s }
          - { movement: pull-up, sets: 3, reps: 6, rest: 60 s }

weeks:
  - phase: base # 1
    days:
      - { id: lower-1, workout: lower, sets: 4, reps: 6, load: 70% }
      - { id: speed-1, workout: strides-run, time: 30 min }
      - { id: upper-1, workout: upper, sets: 4, reps: 6, load: 70% }
      - { id: test-1, workout: five-km-test }
  - phase: base # 2
    days:
      - { id: lower-2, workout: lower, sets: 4, reps: 6, load: 72.5% }
      - { id: speed-2, workout: threshold-run, repeats: 4, time: 4 min }
      - { id: upper-2, workout: upper, sets: 4, reps: 6, load: 72.5% }
      - { id: long-2, workout: long-run, time: 48 min }
  - phase: base # 3
    days:
      - { id: lower-3, workout: lower, sets: 4, reps: 6, load: 75% }
      - { id: speed-3, workout: threshold-run, repeats: 4, time: 5 min }
      - { id: upper-3, workout: upper, sets: 5, reps: 6, load: 75% }
      - { id: long-3, workout: long-run, time: 52 min }
  - phase: base # 4
    deload: true
    days:
      - { id: lower-4, workout: lower, sets: 2, reps: 5, load: 65% }
      - { id: speed-4, workout: easy-run, time: 25 min }
      - { id: upper-4, workout: upper, sets: 2, reps: 5, load: 65% }
      - { id: test-4, workout: five-km-test }
  - phase: build # 5
    days:
      - { id: lower-5, workout: lower, sets: 4, reps: 4, load: 80% }
      - { id: speed-5, workout: track-repeats, repeats: 7, distance: 400 m }
      - { id: upper-5, workout: upper, sets: 5, reps: 4, load: 80% }
      - { id: long-5, workout: long-run, time: 57 min }
  - phase: build # 6
    days:
      - { id: lower-6, workout: lower, sets: 4, reps: 4, load: 82.5% }
      - { id: speed-6, workout: threshold-run, repeats: 4, time: 6 min }
      - { id: upper-6, workout: upper, sets: 5, reps: 4, load: 82.5% }
      - { id: long-6, workout: long-run, time: 62 min }
  - phase: build # 7
    deload: true
    days:
      - { id: lower-7, workout: lower, sets: 2, reps: 4, load: 70% }
      - { id: speed-7, workout: strides-run, time: 30 min }
      - { id: upper-7, workout: upper, sets: 3, reps: 4, load: 70% }
      - { id: long-7, workout: long-run, time: 45 min, key: false }
  - phase: peak # 8
    days:
      - { id: lower-8, workout: lower, sets: 4, reps: 3, load: 85% }
      - { id: speed-8, workout: track-repeats, repeats: 4, distance: 800 m }
      - { id: upper-8, workout: upper, sets: 5, reps: 3, load: 85% }
      - { id: long-8, workout: long-run, time: 67 min }
  - phase: peak # 9
    days:
      - { id: lower-9, workout: lower, sets: 3, reps: 2, load: 90%, key: true, notes: "On the last set of squats, add clean reps if you have them, and save the new estimate." }
      - { id: speed-9, workout: track-repeats, repeats: 5, distance: 800 m }
      - { id: upper-9, workout: upper, sets: 4, reps: 2, load: 90%, key: true, notes: "On the last set of bench, add clean reps if you have them, and save the new estimate." }
      - { id: long-9, workout: long-run, time: 70 min }
  - phase: taper # 10
    days:
      - { id: lower-10, workout: lower, sets: 2, reps: 2, load: 80% }
      - { id: speed-10, workout: strides-run, time: 20 min }
      - { id: upper-10, workout: upper, sets: 2, reps: 3, load: 80% }
      - { id: test-10, workout: five-km-test }
