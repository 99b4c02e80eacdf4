id: tactical-fitness
title: Tactical Fitness
category: hybrid
level: intermediate
summary: >-
  Lift, carry, climb stairs and run, on three days that fit around shifts. It prepares you for a
  service fitness test and for the job, and leaves enough in you to work.
goals: [hybrid, selection, strength]
audience: [Military, Police, Firefighters]
requirements:
  - You can deadlift with sound form and do 15 push-ups.
equipment: [Barbell, Pull-up bar, Sandbag, Dumbbells, Vest or pack, Box or stairs]
weekdays: [mon, wed, sat]
entry: { weeklyTime: 2 h 30 min, longestRun: 35 min, weeklyGain: 300 ft }

workouts:
  strength:
    title: Lift and run easy
    purpose: Build the strength to lift a casualty or a load, and the push-ups to pass the test.
    notes: Keep two reps in reserve, and more before a shift. Use a band on the pull-ups if you need one.
    blocks:
      - lower-warm-up
      - title: Deadlift
        steps:
          - { movement: deadlift, sets: $sets, reps: 3, ofMax: $load, rest: 150 s }
      - title: Push and pull
        format: superset
        steps:
          - { movement: hand-release-push-up, sets: $sets, reps: $push, rest: 30 s }
          - { movement: pull-up, sets: $sets, reps: $pull, rest: 60 s }
      - title: Run
        steps:
          - { movement: run, time: $run, zone: 2 }

  job:
    title: Stairs and carries
    purpose: Arrive at the top of the stairs in kit, still able to carry something heavy.
    notes: Hold one rhythm on the climb, with no hands on the rail. On the carries, lift with your legs and walk fast.
    blocks:
      - general-warm-up
      - title: Climb in kit
        steps:
          - { movement: loaded-step-up, gain: $gain, pack: $pack, zone: 2 }
      - title: Carries
        format: circuit
        clock: stopwatch
        steps:
          - { movement: sandbag-carry, sets: $rounds, distance: 50 m, rest: 15 s }
          - { movement: burpee, sets: $rounds, reps: 6, rest: 15 s }
          - { movement: farmer-carry, sets: $rounds, distance: 50 m, rest: 15 s }
          - { movement: plank, sets: $rounds, time: 45 s, rest: 90 s }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: strength-1, workout: strength, sets: 5, load: 75%, push: 8, pull: 3, run: 25 min }
      - { id: job-1, workout: job, gain: 300 ft, pack: 25 lb, rounds: 3 }
      - { id: test-1, workout: service-test }
  - phase: base # 2
    days:
      - { id: strength-2, workout: strength, sets: 5, load: 77.5%, push: 10, pull: 3, run: 25 min }
      - { id: job-2, workout: job, gain: 340 ft, pack: 25 lb, rounds: 4 }
      - { id: run-2, workout: track-repeats, repeats: 6, distance: 400 m }
  - phase: base # 3
    days:
      - { id: strength-3, workout: strength, sets: 5, load: 80%, push: 10, pull: 4, run: 30 min }
      - { id: job-3, workout: job, gain: 340 ft, pack: 30 lb, rounds: 5 }
      - { id: run-3, workout: threshold-run, repeats: 4, time: 5 min }
  - phase: base # 4
    deload: true
    days:
      - { id: strength-4, workout: strength, sets: 3, load: 70%, push: 10, pull: 3, run: 20 min }
      - { id: job-4, workout: job, gain: 250 ft, pack: 30 lb, rounds: 2 }
      - { id: test-4, workout: service-test }
  - phase: build # 5
    days:
      - { id: strength-5, workout: strength, sets: 5, load: 82.5%, push: 12, pull: 4, run: 30 min }
      - { id: job-5, workout: job, gain: 340 ft, pack: 35 lb, rounds: 5 }
      - { id: run-5, workout: track-repeats, repeats: 8, distance: 400 m }
  - phase: build # 6
    days:
      - { id: strength-6, workout: strength, sets: 5, load: 85%, push: 14, pull: 5, run: 35 min }
      - { id: job-6, workout: job, gain: 390 ft, pack: 35 lb, rounds: 5 }
      - { id: run-6, workout: threshold-run, repeats: 3, time: 7 min }
  - phase: peak # 7
    days:
      - { id: strength-7, workout: strength, sets: 4, load: 87.5%, push: 16, pull: 6, run: 35 min }
      - { id: job-7, workout: job, gain: 390 ft, pack: 40 lb, rounds: 6 }
      - { id: run-7, workout: track-repeats, repeats: 4, distance: 800 m, key: true, notes: These add up to the test distance. Run them at the pace that you want next week. }
  - phase: taper # 8
    days:
      - { id: strength-8, workout: strength, sets: 3, load: 77.5%, push: 12, pull: 4, run: 20 min }
      - { id: run-8, workout: strides-run, time: 20 min }
      - { id: test-8, workout: service-test }
