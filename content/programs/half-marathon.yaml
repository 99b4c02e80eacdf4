id: half-marathon
title: Half Marathon
category: endurance
level: intermediate
summary: >-
  Three runs and one strength session a week. Hills come first, then threshold repeats, then long
  runs that finish near race effort.
goals: [endurance]
audience: [Runners, Endurance athletes]
requirements:
  - You have run 10 km in the last month, and run at least twice a week.
equipment: [Running shoes, A hill or treadmill, Dumbbells]
weekdays: [tue, wed, fri, sun]
entry: { weeklyTime: 3 h, longestRun: 60 min, weeklyGain: 100 m }
goalEvent: { name: Half marathon }

workouts:
  strong-finish:
    title: Long run, strong finish
    key: true
    purpose: Practise lifting the effort when your legs are already tired.
    notes: >-
      The easy part must be truly easy, or the finish becomes a race. Use the shoes, breakfast and
      fuel that you plan for the day.
    blocks:
      - easy-warm-up
      - title: Easy
        steps:
          - { movement: run, time: $easy, zone: 2 }
      - title: Finish
        steps:
          - { movement: run, time: $strong, zone: 3 }
      - walk-down

  event:
    title: The half marathon
    key: true
    test: true
    benchmark: Half marathon
    purpose: Run an even race, with something left for the last quarter.
    notes: >-
      Start no faster than your target pace, however good you feel. Drink when thirsty and eat as
      you practised. You should have short sentences until halfway, and only a few words by the end.
    blocks:
      - easy-warm-up
      - title: Event
        clock: stopwatch
        steps:
          - { movement: run, distance: 21097.5 m, zone: 4 }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: quality-1, workout: strides-run, time: 35 min }
      - { id: strength-1, workout: runner-strength, sets: 2 }
      - { id: test-1, workout: five-km-test }
      - { id: long-1, workout: long-run, time: 65 min }
  - phase: base # 2
    days:
      - { id: quality-2, workout: hill-repeats, repeats: 7 }
      - { id: strength-2, workout: runner-strength, sets: 3 }
      - { id: easy-2, workout: easy-run, time: 45 min }
      - { id: long-2, workout: long-run, time: 70 min }
  - phase: base # 3
    days:
      - { id: quality-3, workout: hill-repeats, repeats: 9 }
      - { id: strength-3, workout: runner-strength, sets: 3 }
      - { id: easy-3, workout: easy-run, time: 50 min }
      - { id: long-3, workout: long-run, time: 77 min }
  - phase: base # 4
    deload: true
    days:
      - { id: quality-4, workout: strides-run, time: 30 min }
      - { id: strength-4, workout: runner-strength, sets: 2 }
      - { id: easy-4, workout: easy-run, time: 35 min }
      - { id: long-4, workout: long-run, time: 55 min, key: false }
  - phase: build # 5
    days:
      - { id: quality-5, workout: threshold-run, repeats: 4, time: 5 min }
      - { id: strength-5, workout: runner-strength, sets: 3 }
      - { id: easy-5, workout: strides-run, time: 45 min }
      - { id: long-5, workout: long-run, time: 84 min }
  - phase: build # 6
    days:
      - { id: quality-6, workout: threshold-run, repeats: 4, time: 6 min }
      - { id: strength-6, workout: runner-strength, sets: 3 }
      - { id: easy-6, workout: strides-run, time: 50 min }
      - { id: long-6, workout: long-run, time: 92 min }
  - phase: build # 7
    days:
      - { id: quality-7, workout: threshold-run, repeats: 4, time: 7 min }
      - { id: strength-7, workout: runner-strength, sets: 3 }
      - { id: easy-7, workout: strides-run, time: 50 min }
      - { id: long-7, workout: long-run, time: 100 min }
  - phase: build # 8
    deload: true
    days:
      - { id: quality-8, workout: strides-run, time: 35 min }
      - { id: strength-8, workout: runner-strength, sets: 2 }
      - { id: test-8, workout: five-km-test }
      - { id: long-8, workout: long-run, time: 70 min, key: false }
  - phase: peak # 9
    days:
      - { id: quality-9, workout: threshold-run, repeats: 3, time: 9 min }
      - { id: strength-9, workout: runner-strength, sets: 3 }
      - { id: easy-9, workout: easy-run, time: 60 min }
      - { id: long-9, workout: strong-finish, easy: 95 min, strong: 15 min }
  - phase: peak # 10
    days:
      - { id: quality-10, workout: threshold-run, repeats: 3, time: 10 min }
      - { id: strength-10, workout: runner-strength, sets: 2 }
      - { id: easy-10, workout: easy-run, time: 60 min }
      - { id: long-10, workout: strong-finish, easy: 95 min, strong: 25 min }
  - phase: taper # 11
    days:
      - { id: easy-11, workout: easy-run, time: 30 min }
      - { id: strength-11, workout: runner-strength, sets: 1 }
      - { id: test-11, workout: five-km-test, notes: This result sets your pace for the race. }
      - { id: long-11, workout: long-run, time: 65 min, key: false }
  - phase: taper # 12
    days:
      - { id: quality-12, workout: threshold-run, repeats: 3, time: 5 min }
      - { id: walk-12, workout: loosen-up, time: 30 min }
      - { id: easy-12, workout: strides-run, time: 20 min }
      - { id: event, workout: event }
