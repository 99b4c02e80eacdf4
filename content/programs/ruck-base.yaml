id: ruck-base
title: Ruck Base
category: endurance
level: beginner
summary: >-
  From never having carried a pack to six miles (10 km) with 30 lb (14 kg). Distance and weight take turns to
  rise, so that your feet and shoulders keep up with your lungs.
goals: [selection, endurance, fat_loss, mountain]
audience: [New to rucking, Recruits, Returning after a break]
requirements:
  - You can walk briskly for an hour. You need no experience with a pack.
equipment: [Rucksack and weight, A dumbbell or kettlebell, Box or step]
weekdays: [tue, thu, sat]
entry: { weeklyTime: 2 h, longestWalk: 3 mi }
goalEvent: { name: 6-mile ruck, standard: 1 h 42 min }

workouts:
  strength:
    title: Strength for the pack
    purpose: Strengthen the legs, upper back and trunk before the pack gets heavy.
    notes: >-
      Start lighter than you think you need. Add weight only when every rep of every set looks the
      same. A loaded rucksack can stand in for the dumbbell.
    blocks:
      - lower-warm-up
      - title: Legs and back
        steps:
          - { movement: goblet-squat, sets: $sets, reps: $reps, rest: 90 s }
          - { movement: box-step-up, sets: $sets, reps: $reps, perSide: true, rest: 60 s }
          - { movement: dumbbell-row, sets: $sets, reps: $reps, perSide: true, rest: 60 s }
      - title: Calves and trunk
        format: superset
        steps:
          - { movement: calf-raise, sets: $sets, reps: 15, rest: 15 s }
          - { movement: plank, sets: $sets, time: $hold, rest: 45 s }

  brisk:
    title: Quick-step ruck
    purpose: Practise a fast walking rhythm while the pack is light.
    notes: Speed comes from quicker steps, not longer ones. Bend your elbows, look ahead, and keep one foot on the ground.
    blocks:
      - pack-warm-up
      - title: Quick steps
        clock: interval
        steps:
          - { movement: ruck, repeats: $repeats, time: 3 min, pack: 20 lb, zone: 3, rest: 90 s }
      - title: Easy finish
        steps:
          - { movement: ruck, time: 20 min, pack: 20 lb, zone: 2 }

  test:
    title: 2-mile ruck test
    test: true
    benchmark: 2-mile ruck
    purpose: Find your brisk pace with a light pack. The result sets your ruck paces.
    notes: Choose a flat route that you can use again. Walk as fast as you can hold evenly, with no running.
    blocks:
      - pack-warm-up
      - title: Test
        clock: stopwatch
        steps:
          - { movement: ruck, distance: 2 mi, pack: 20 lb, zone: 4 }
      - leg-stretch

  event:
    title: The 6-mile ruck
    key: true
    test: true
    benchmark: 6-mile ruck
    purpose: Put eight weeks together in one steady effort.
    notes: Aim to pass halfway in 51 minutes, and speed up only if you can still talk. Check your feet afterwards.
    blocks:
      - pack-warm-up
      - title: Event
        clock: stopwatch
        steps:
          - { movement: ruck, distance: 6 mi, pack: 30 lb, zone: 3, pace: "17:00 /mi" }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: strength-1, workout: strength, sets: 3, reps: 8, hold: 20 s }
      - { id: walk-1, workout: easy-walk, time: 40 min }
      - { id: test-1, workout: test, notes: "This is your first day with a pack, so brisk is enough." }
  - phase: base # 2
    days:
      - { id: strength-2, workout: strength, sets: 3, reps: 10, hold: 25 s }
      - { id: walk-2, workout: easy-walk, time: 40 min }
      - { id: ruck-2, workout: long-ruck, distance: 3 mi, pack: 20 lb }
  - phase: base # 3
    days:
      - { id: strength-3, workout: strength, sets: 3, reps: 12, hold: 30 s }
      - { id: walk-3, workout: easy-walk, time: 40 min }
      - { id: ruck-3, workout: long-ruck, distance: 4 mi, pack: 20 lb }
  - phase: base # 4
    deload: true
    days:
      - { id: strength-4, workout: strength, sets: 2, reps: 10, hold: 30 s }
      - { id: walk-4, workout: easy-walk, time: 45 min }
      - { id: test-4, workout: test }
  - phase: build # 5
    days:
      - { id: strength-5, workout: strength, sets: 3, reps: 8, hold: 35 s, notes: Go up a weight from the first month. }
      - { id: brisk-5, workout: brisk, repeats: 5 }
      - { id: ruck-5, workout: long-ruck, distance: 4 mi, pack: 25 lb }
  - phase: build # 6
    days:
      - { id: strength-6, workout: strength, sets: 3, reps: 10, hold: 40 s }
      - { id: brisk-6, workout: brisk, repeats: 5 }
      - { id: ruck-6, workout: long-ruck, distance: 5 mi, pack: 25 lb }
  - phase: peak # 7
    days:
      - { id: strength-7, workout: strength, sets: 3, reps: 10, hold: 45 s }
      - { id: brisk-7, workout: brisk, repeats: 6 }
      - { id: ruck-7, workout: long-ruck, distance: 5 mi, pack: 30 lb, notes: This is the event weight. Wear the boots and socks that you will use next week. }
  - phase: taper # 8
    days:
      - { id: test-8, workout: test }
      - { id: walk-8, workout: loosen-up, time: 35 min }
      - { id: event, workout: event }
