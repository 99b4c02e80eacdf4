id: functional-fitness
title: Functional Fitness
category: conditioning
level: intermediate
summary: >-
  Lift, then race a clock. Each week has work on the minute, as many rounds as possible, timed
  intervals and a circuit against a time cap.
goals: [fat_loss, hybrid, strength]
audience: [Gym athletes, First responders]
requirements:
  - You have been taught the hang power clean, front squat and push press.
equipment: [Barbell and rack, Dumbbells, Kettlebell, Box, Pull-up bar]
weekdays: [mon, tue, thu, sat]
entry: { weeklyTime: 2 h 30 min, longestRun: 25 min }

workouts:
  squat-emom:
    title: Front squat and EMOM
    purpose: Build leg strength, then repeat short efforts on a fixed rest.
    notes: Start one movement at the top of each minute. If you get under 15 seconds of rest, take off two reps.
    blocks:
      - lower-warm-up
      - title: Strength
        steps:
          - { movement: front-squat, sets: $sets, reps: $reps, ofMax: $load, rest: 2 min }
      - title: On the minute
        format: circuit
        clock: emom
        time: $minutes
        steps:
          - { movement: kettlebell-swing, reps: $swings }
          - { movement: burpee, reps: $burpees }
          - { movement: hanging-knee-raise, reps: 10 }

  press-amrap:
    title: Push press and AMRAP
    purpose: Build overhead power, then learn to hold one pace while tired.
    notes: Your last round should take as long as your first. Step down from the box, and break sets before you have to.
    blocks:
      - upper-warm-up
      - title: Strength
        steps:
          - { movement: push-press, sets: $sets, reps: $reps, ofMax: $load, rest: 2 min }
      - title: As many rounds as possible
        format: circuit
        clock: amrap
        time: $minutes
        steps:
          - { movement: pull-up, reps: 4 }
          - { movement: box-jump, reps: 8 }
          - { movement: sit-up, reps: 12 }

  clean-cap:
    title: Cleans and capped circuit
    purpose: Practise moving a bar fast, then finish a fixed amount of work before time runs out.
    notes: Every clean should be quick and tidy. In the circuit, stop when the clock does, wherever you are.
    blocks:
      - general-warm-up
      - title: Power
        steps:
          - { movement: hang-power-clean, sets: $sets, reps: 3, ofMax: $load, rest: 90 s }
      - title: Beat the cap
        format: circuit
        clock: countdown
        time: $cap
        steps:
          - { movement: dumbbell-thruster, sets: $rounds, reps: 10 }
          - { movement: inverted-row, sets: $rounds, reps: 10 }
          - { movement: farmer-carry, sets: $rounds, distance: 50 m }
      - title: Trunk intervals
        format: circuit
        clock: interval
        steps:
          - { movement: mountain-climber, sets: 3, time: 30 s, rest: 15 s }
          - { movement: plank, sets: 3, time: 30 s, rest: 15 s }

  test:
    title: Mile and circuit test
    test: true
    benchmark: 1-mile run
    purpose: Measure your engine over a mile, and how well you work after it.
    notes: Run the mile hard and even, rest five minutes, then do the circuit for time. Use the same route and kettlebell each test.
    blocks:
      - fast-run-warm-up
      - title: Mile
        clock: stopwatch
        steps:
          - { movement: run, distance: 1 mi, zone: 5 }
      - title: For time
        format: circuit
        clock: stopwatch
        steps:
          - { movement: kettlebell-swing, sets: 3, reps: 18 }
          - { movement: push-up, sets: 3, reps: 12 }
          - { movement: air-squat, sets: 3, reps: 24 }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: emom-1, workout: squat-emom, sets: 5, reps: 5, load: 70%, minutes: 15 min, swings: 12, burpees: 7 }
      - { id: amrap-1, workout: press-amrap, sets: 4, reps: 5, load: 70%, minutes: 10 min }
      - { id: cap-1, workout: clean-cap, sets: 5, load: 65%, cap: 10 min, rounds: 4 }
      - { id: test-1, workout: test }
  - phase: base # 2
    days:
      - { id: emom-2, workout: squat-emom, sets: 5, reps: 5, load: 75%, minutes: 18 min, swings: 12, burpees: 8 }
      - { id: amrap-2, workout: press-amrap, sets: 5, reps: 5, load: 72.5%, minutes: 14 min }
      - { id: cap-2, workout: clean-cap, sets: 6, load: 70%, cap: 12 min, rounds: 5 }
      - { id: run-2, workout: strides-run, time: 27 min }
  - phase: base # 3
    deload: true
    days:
      - { id: emom-3, workout: squat-emom, sets: 2, reps: 5, load: 65%, minutes: 9 min, swings: 12, burpees: 7 }
      - { id: amrap-3, workout: press-amrap, sets: 2, reps: 5, load: 65%, minutes: 8 min }
      - { id: cap-3, workout: clean-cap, sets: 3, load: 65%, cap: 8 min, rounds: 3 }
      - { id: test-3, workout: test }
  - phase: build # 4
    days:
      - { id: emom-4, workout: squat-emom, sets: 5, reps: 4, load: 80%, minutes: 18 min, swings: 15, burpees: 9 }
      - { id: amrap-4, workout: press-amrap, sets: 5, reps: 4, load: 77.5%, minutes: 16 min }
      - { id: cap-4, workout: clean-cap, sets: 6, load: 75%, cap: 11 min, rounds: 5 }
      - { id: run-4, workout: strides-run, time: 29 min }
  - phase: build # 5
    days:
      - { id: emom-5, workout: squat-emom, sets: 5, reps: 3, load: 85%, minutes: 21 min, swings: 15, burpees: 10 }
      - { id: amrap-5, workout: press-amrap, sets: 5, reps: 3, load: 82.5%, minutes: 20 min }
      - { id: cap-5, workout: clean-cap, sets: 6, load: 77.5%, cap: 13 min, rounds: 6 }
      - { id: run-5, workout: strides-run, time: 30 min }
  - phase: taper # 6
    days:
      - { id: emom-6, workout: squat-emom, sets: 3, reps: 3, load: 82.5%, minutes: 12 min, swings: 15, burpees: 10 }
      - { id: amrap-6, workout: press-amrap, sets: 3, reps: 3, load: 80%, minutes: 10 min, notes: This is as long as week 1. Beat those rounds. }
      - { id: cap-6, workout: clean-cap, sets: 3, load: 70%, cap: 6 min, rounds: 2 }
      - { id: test-6, workout: test }
