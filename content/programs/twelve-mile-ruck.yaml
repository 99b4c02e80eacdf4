id: twelve-mile-ruck
title: Twelve-Mile Ruck
category: endurance
level: intermediate
summary: >-
  Twelve miles in three hours with 35 lb (16 kg), a common military standard. One long ruck a week does
  the specific work, while heavy legs and easy running make the pace feel slower.
goals: [selection, endurance]
audience: [Military, Selection candidates, Ruck events]
requirements:
  - You can back squat and Romanian deadlift with sound form.
  - Your boots are broken in. If rucking is new to you, do Ruck Base first.
equipment: [Rucksack and weight, Barbell and rack, Bench, Dumbbells, Box, Pull-up bar]
weekdays: [mon, tue, thu, sat]
entry: { weeklyTime: 4 h, longestRun: 40 min, longestWalk: 6 mi, pack: 30 lb }
goalEvent: { name: 12-mile ruck, standard: 3 h }

workouts:
  legs:
    title: Legs and short ruck
    purpose: Build the leg strength that makes a pack feel lighter, then walk on tired legs.
    notes: >-
      Every lift should end with two good reps in reserve. Go straight out for the ruck, and
      practise a short, quick stride.
    blocks:
      - lower-warm-up
      - title: Strength
        steps:
          - { movement: back-squat, sets: $sets, reps: $reps, ofMax: $squat, rest: 150 s }
          - { movement: romanian-deadlift, sets: $sets, reps: 6, ofMax: $hinge, rest: 2 min }
          - { movement: box-step-up, sets: $sets, reps: 10, rest: 60 s, notes: Alternate legs. }
      - title: Short ruck
        steps:
          - { movement: ruck, distance: $distance, pack: $pack, zone: 2 }

  upper:
    title: Upper body and trunk
    purpose: Strengthen the back, shoulders and trunk that hold the pack still.
    notes: Stop each set of pull-ups one short of failure, and use a band if you need one. Walk tall on the carries.
    blocks:
      - upper-warm-up
      - title: Press and pull
        format: superset
        steps:
          - { movement: bench-press, sets: $sets, reps: 6, ofMax: $bench, rest: 60 s }
          - { movement: pull-up, sets: $sets, reps: 6, rest: 90 s }
      - title: Row and carry
        format: superset
        steps:
          - { movement: dumbbell-row, sets: $sets, reps: 10, perSide: true, rest: 30 s }
          - { movement: farmer-carry, sets: $sets, distance: 40 m, rest: 60 s }
      - trunk

  pace:
    title: Standard-pace repeats
    purpose: Learn exactly what the pace of the standard feels like.
    notes: >-
      Reach the pace by stepping faster, not longer, and swing your arms. If you cannot hold it
      without running, walk as fast as you can.
    blocks:
      - pack-warm-up
      - title: Repeats
        clock: interval
        steps:
          - { movement: ruck, repeats: $repeats, distance: 0.5 mi, pack: 35 lb, zone: 3, pace: "15:00 /mi", rest: 2 min }
      - title: Easy finish
        steps:
          - { movement: ruck, distance: $easy, pack: 35 lb, zone: 2 }

  test:
    title: 4-mile ruck test
    test: true
    benchmark: 4-mile ruck
    purpose: Measure your rucking speed. The result sets your ruck paces until the next test.
    notes: Use the same flat route, boots and pack each time. Walk as fast as you can hold evenly, with no running.
    blocks:
      - pack-warm-up
      - title: Test
        clock: stopwatch
        steps:
          - { movement: ruck, distance: 4 mi, pack: 30 lb, zone: 4 }
      - leg-stretch

  event:
    title: The 12-mile ruck
    key: true
    test: true
    benchmark: 12-mile ruck
    purpose: Meet the standard.
    notes: >-
      Weigh the pack before you add water. Aim to pass halfway in 1:28, drink at every quarter,
      and eat at the first and second hour. Use nothing today that you have not used in training.
    blocks:
      - pack-warm-up
      - title: Event
        clock: stopwatch
        steps:
          - { movement: ruck, distance: 12 mi, pack: 35 lb, zone: 3, pace: "14:45 /mi" }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: legs-1, workout: legs, sets: 5, reps: 5, squat: 75%, hinge: 65%, distance: 2.5 mi, pack: 25 lb }
      - { id: run-1, workout: easy-run, time: 35 min }
      - { id: upper-1, workout: upper, sets: 3, bench: 70% }
      - { id: test-1, workout: test }
  - phase: base # 2
    days:
      - { id: legs-2, workout: legs, sets: 5, reps: 5, squat: 75%, hinge: 67.5%, distance: 2.5 mi, pack: 25 lb }
      - { id: run-2, workout: easy-run, time: 40 min }
      - { id: upper-2, workout: upper, sets: 3, bench: 72.5% }
      - { id: ruck-2, workout: long-ruck, distance: 6 mi, pack: 30 lb }
  - phase: base # 3
    days:
      - { id: legs-3, workout: legs, sets: 5, reps: 5, squat: 77.5%, hinge: 70%, distance: 2.5 mi, pack: 25 lb }
      - { id: run-3, workout: strides-run, time: 40 min }
      - { id: upper-3, workout: upper, sets: 4, bench: 72.5% }
      - { id: ruck-3, workout: long-ruck, distance: 7 mi, pack: 30 lb }
  - phase: base # 4
    deload: true
    days:
      - { id: legs-4, workout: legs, sets: 3, reps: 5, squat: 67.5%, hinge: 60%, distance: 2 mi, pack: 25 lb }
      - { id: run-4, workout: easy-run, time: 35 min }
      - { id: upper-4, workout: upper, sets: 3, bench: 65% }
      - { id: ruck-4, workout: long-ruck, distance: 5 mi, pack: 30 lb, key: false }
  - phase: build # 5
    days:
      - { id: legs-5, workout: legs, sets: 4, reps: 4, squat: 80%, hinge: 70%, distance: 3 mi, pack: 25 lb }
      - { id: run-5, workout: threshold-run, repeats: 4, time: 5 min }
      - { id: upper-5, workout: upper, sets: 4, bench: 75% }
      - { id: ruck-5, workout: long-ruck, distance: 7 mi, pack: 35 lb, notes: This is your first time out with the event weight. }
  - phase: build # 6
    days:
      - { id: legs-6, workout: legs, sets: 4, reps: 4, squat: 82.5%, hinge: 72.5%, distance: 3 mi, pack: 30 lb }
      - { id: run-6, workout: strides-run, time: 44 min }
      - { id: upper-6, workout: upper, sets: 4, bench: 75% }
      - { id: ruck-6, workout: long-ruck, distance: 8 mi, pack: 35 lb }
  - phase: build # 7
    days:
      - { id: legs-7, workout: legs, sets: 4, reps: 3, squat: 85%, hinge: 75%, distance: 3 mi, pack: 30 lb }
      - { id: run-7, workout: threshold-run, repeats: 4, time: 6 min }
      - { id: upper-7, workout: upper, sets: 4, bench: 77.5% }
      - { id: ruck-7, workout: long-ruck, distance: 9 mi, pack: 35 lb }
  - phase: build # 8
    deload: true
    days:
      - { id: legs-8, workout: legs, sets: 3, reps: 5, squat: 70%, hinge: 62.5%, distance: 3 mi, pack: 25 lb }
      - { id: run-8, workout: strides-run, time: 40 min }
      - { id: upper-8, workout: upper, sets: 3, bench: 67.5% }
      - { id: test-8, workout: test }
  - phase: peak # 9
    days:
      - { id: pace-9, workout: pace, repeats: 6, easy: 1.5 mi, key: true }
      - { id: run-9, workout: easy-run, time: 48 min }
      - { id: upper-9, workout: upper, sets: 4, bench: 77.5% }
      - { id: ruck-9, workout: long-ruck, distance: 10 mi, pack: 35 lb }
  - phase: peak # 10
    days:
      - { id: legs-10, workout: legs, sets: 3, reps: 3, squat: 85%, hinge: 75%, distance: 3 mi, pack: 35 lb }
      - { id: run-10, workout: threshold-run, repeats: 3, time: 8 min }
      - { id: upper-10, workout: upper, sets: 3, bench: 80% }
      - { id: ruck-10, workout: long-ruck, distance: 11 mi, pack: 35 lb, notes: "Dress rehearsal: use the boots, socks, food and start time of the event." }
  - phase: taper # 11
    days:
      - { id: legs-11, workout: legs, sets: 2, reps: 3, squat: 80%, hinge: 70%, distance: 2.5 mi, pack: 35 lb }
      - { id: run-11, workout: strides-run, time: 30 min }
      - { id: upper-11, workout: upper, sets: 2, bench: 75% }
      - { id: test-11, workout: test }
  - phase: taper # 12
    days:
      - { id: pace-12, workout: pace, repeats: 3, easy: 1.5 mi }
      - { id: run-12, workout: easy-run, time: 30 min }
      - { id: walk-12, workout: loosen-up, time: 30 min }
      - { id: event, workout: event }
