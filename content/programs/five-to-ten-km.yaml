id: five-to-ten-km
title: 5 km to 10 km
category: endurance
level: beginner
summary: >-
  Double your distance on three runs a week: one with some speed, one easy with a little
  strength, and a long run that grows by a few minutes at a time.
goals: [endurance, fat_loss]
audience: [Newer runners, Recruits, Lifters adding running]
requirements:
  - You can run 5 km without stopping, at any pace.
equipment: [Running shoes, A flat measured route]
weekdays: [tue, thu, sun]
entry: { weeklyTime: 2 h, longestRun: 40 min }
goalEvent: { name: 10 km run }

workouts:
  run-and-strength:
    title: Easy run and legs
    purpose: Add easy minutes, then strengthen the muscles that tire first in a longer run.
    notes: Keep the run conversational. Do the circuit slowly, through the full range, straight after it.
    blocks:
      - easy-warm-up
      - title: Run
        steps:
          - { movement: run, time: $time, zone: 2 }
      - title: Legs
        format: circuit
        steps:
          - { movement: reverse-lunge, sets: $rounds, reps: 8, perSide: true, rest: 15 s }
          - { movement: calf-raise, sets: $rounds, reps: 15, rest: 15 s }
          - { movement: side-plank, sets: $rounds, time: 25 s, perSide: true, rest: 45 s }

  event:
    title: The 10 km run
    key: true
    test: true
    benchmark: 10 km run
    purpose: Run the whole distance, and finish faster than you started.
    notes: The first quarter should feel too easy. Hold steady through the middle, and race only the last quarter.
    blocks:
      - easy-warm-up
      - title: Event
        clock: stopwatch
        steps:
          - { movement: run, distance: 10 km, zone: 4 }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: speed-1, workout: strides-run, time: 25 min }
      - { id: test-1, workout: five-km-test }
      - { id: long-1, workout: long-run, time: 42 min }
  - phase: base # 2
    days:
      - { id: speed-2, workout: strides-run, time: 35 min }
      - { id: easy-2, workout: run-and-strength, time: 30 min, rounds: 3 }
      - { id: long-2, workout: long-run, time: 46 min }
  - phase: base # 3
    days:
      - { id: speed-3, workout: threshold-run, repeats: 5, time: 3 min }
      - { id: easy-3, workout: run-and-strength, time: 35 min, rounds: 3 }
      - { id: long-3, workout: long-run, time: 50 min }
  - phase: base # 4
    deload: true
    days:
      - { id: speed-4, workout: strides-run, time: 25 min }
      - { id: easy-4, workout: run-and-strength, time: 20 min, rounds: 2 }
      - { id: test-4, workout: five-km-test }
  - phase: build # 5
    days:
      - { id: speed-5, workout: threshold-run, repeats: 4, time: 4 min }
      - { id: easy-5, workout: run-and-strength, time: 35 min, rounds: 3 }
      - { id: long-5, workout: long-run, time: 55 min }
  - phase: build # 6
    days:
      - { id: speed-6, workout: threshold-run, repeats: 4, time: 5 min }
      - { id: easy-6, workout: run-and-strength, time: 35 min, rounds: 3 }
      - { id: long-6, workout: long-run, time: 60 min }
  - phase: peak # 7
    days:
      - { id: test-7, workout: five-km-test, notes: This result sets your pace for the 10 km. }
      - { id: easy-7, workout: run-and-strength, time: 40 min, rounds: 2 }
      - { id: long-7, workout: long-run, time: 65 min }
  - phase: taper # 8
    days:
      - { id: speed-8, workout: threshold-run, repeats: 4, time: 3 min }
      - { id: easy-8, workout: strides-run, time: 25 min }
      - { id: event, workout: event }
