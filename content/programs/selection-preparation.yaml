id: selection-preparation
title: Selection Preparation
category: selection
level: advanced
summary: >-
  Six days a week of running, rucking, lifting and bodyweight work for a military selection
  course. It assumes a solid base: if you have not met the 12-mile standard, do Twelve-Mile Ruck first.
goals: [selection]
audience: [Selection candidates, Military, Tactical teams]
requirements:
  - You can do 8 strict pull-ups and 35 push-ups, and you squat and deadlift with sound form.
  - Standards differ and change, so check your own course's. Swimming and navigation are not covered.
  - Set the event date two weeks or more before your course starts, so that you arrive rested.
equipment: [Rucksack and weight, Boots, Barbell and rack, Pull-up and dip bars, Sandbag, Dumbbells]
weekdays: [mon, tue, wed, thu, fri, sat]
entry: { weeklyTime: 6 h, longestRun: 55 min, longestWalk: 8 mi, pack: 35 lb }
goalEvent: { name: 12-mile selection ruck, standard: 3 h }

workouts:
  lower:
    title: Lower-body strength
    purpose: Keep a reserve of strength, so that every load on the course is a smaller share of it.
    notes: Move each rep fast and never grind. Strength serves the running and rucking here, so add no sets.
    blocks:
      - lower-warm-up
      - title: Strength
        steps:
          - { movement: back-squat, sets: $sets, reps: $reps, ofMax: $load, rest: 150 s }
          - { movement: deadlift, sets: $sets, reps: 3, ofMax: $load, rest: 150 s }
          - { movement: split-squat, sets: 3, reps: 8, perSide: true, rest: 60 s }
      - trunk

  grind:
    title: Carries and short ruck
    purpose: Build the grip and trunk endurance of team events, then move out under a pack.
    notes: Choose loads that you can carry the whole way without putting them down. Change into the pack within three minutes.
    blocks:
      - general-warm-up
      - title: Carries
        format: circuit
        clock: stopwatch
        steps:
          - { movement: sandbag-carry, sets: $rounds, distance: 100 m, rest: 15 s }
          - { movement: burpee, sets: $rounds, reps: 8, rest: 15 s }
          - { movement: farmer-carry, sets: $rounds, distance: 60 m, rest: 90 s }
      - title: Short ruck
        steps:
          - { movement: ruck, distance: $distance, pack: 35 lb, zone: 2 }

  upper:
    title: Press and bodyweight volume
    purpose: Raise your test numbers with many crisp sets, and rest your legs for tomorrow.
    notes: Do every rep to test standard. If a set would reach failure, break it in two with ten seconds between.
    blocks:
      - upper-warm-up
      - title: Press
        steps:
          - { movement: overhead-press, sets: 3, reps: 5, ofMax: $load, rest: 2 min }
      - title: Bodyweight rounds
        format: circuit
        steps:
          - { movement: pull-up, sets: $rounds, reps: $pull, rest: 30 s }
          - { movement: hand-release-push-up, sets: $rounds, reps: $push, rest: 30 s }
          - { movement: sit-up, sets: $rounds, reps: $push, rest: 30 s }
          - { movement: dip, sets: $rounds, reps: $pull, rest: 90 s }

  ruck-test:
    title: 5-mile ruck test
    test: true
    benchmark: 5-mile ruck
    purpose: Measure your rucking speed. The result sets your ruck paces until the next test.
    notes: Wear boots and use the same route each time. Walk as fast as you can hold evenly, with no running.
    blocks:
      - pack-warm-up
      - title: Test
        clock: stopwatch
        steps:
          - { movement: ruck, distance: 5 mi, pack: 40 lb, zone: 4 }
      - leg-stretch

  event:
    title: The selection ruck
    key: true
    test: true
    benchmark: 12-mile ruck
    purpose: Prove that you can make the pace with a heavier pack, and finish with sound feet.
    notes: >-
      Three hours is this program's target, not an official cut-off. Pass halfway in 1:27, eat and
      drink on the move, and look after your feet as if you had to go again tomorrow.
    blocks:
      - pack-warm-up
      - title: Event
        clock: stopwatch
        steps:
          - { movement: ruck, distance: 12 mi, pack: 45 lb, zone: 3, pace: "14:30 /mi" }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: lower-1, workout: lower, sets: 4, reps: 5, load: 72.5% }
      - { id: easy-1, workout: strides-run, time: 45 min }
      - { id: walk-1, workout: easy-walk, time: 75 min }
      - { id: fitness-1, workout: service-test }
      - { id: run-1, workout: easy-run, time: 45 min }
      - { id: test-1, workout: ruck-test }
  - phase: base # 2
    days:
      - { id: lower-2, workout: lower, sets: 4, reps: 5, load: 75% }
      - { id: speed-2, workout: threshold-run, repeats: 4, time: 5 min }
      - { id: grind-2, workout: grind, rounds: 3, distance: 2 mi }
      - { id: run-2, workout: long-run, time: 55 min, key: false }
      - { id: upper-2, workout: upper, load: 72.5%, rounds: 4, pull: 4, push: 14 }
      - { id: ruck-2, workout: long-ruck, distance: 8 mi, pack: 40 lb }
  - phase: base # 3
    days:
      - { id: lower-3, workout: lower, sets: 4, reps: 5, load: 77.5% }
      - { id: speed-3, workout: threshold-run, repeats: 4, time: 6 min }
      - { id: grind-3, workout: grind, rounds: 4, distance: 2 mi }
      - { id: run-3, workout: long-run, time: 60 min }
      - { id: upper-3, workout: upper, load: 75%, rounds: 5, pull: 4, push: 14 }
      - { id: ruck-3, workout: long-ruck, distance: 9 mi, pack: 40 lb }
  - phase: base # 4
    deload: true
    days:
      - { id: lower-4, workout: lower, sets: 2, reps: 5, load: 67.5% }
      - { id: speed-4, workout: strides-run, time: 35 min }
      - { id: grind-4, workout: grind, rounds: 2, distance: 2 mi }
      - { id: run-4, workout: easy-run, time: 45 min }
      - { id: upper-4, workout: upper, load: 65%, rounds: 3, pull: 4, push: 14 }
      - { id: ruck-4, workout: long-ruck, distance: 6 mi, pack: 40 lb, key: false }
  - phase: build # 5
    days:
      - { id: lower-5, workout: lower, sets: 4, reps: 4, load: 80% }
      - { id: speed-5, workout: track-repeats, repeats: 8, distance: 400 m }
      - { id: grind-5, workout: grind, rounds: 4, distance: 2.5 mi }
      - { id: run-5, workout: long-run, time: 65 min }
      - { id: upper-5, workout: upper, load: 77.5%, rounds: 5, pull: 5, push: 16 }
      - { id: ruck-5, workout: long-ruck, distance: 9 mi, pack: 45 lb }
  - phase: build # 6
    days:
      - { id: lower-6, workout: lower, sets: 4, reps: 4, load: 82.5% }
      - { id: speed-6, workout: track-repeats, repeats: 5, distance: 800 m }
      - { id: grind-6, workout: grind, rounds: 5, distance: 2.5 mi }
      - { id: run-6, workout: long-run, time: 70 min }
      - { id: upper-6, workout: upper, load: 77.5%, rounds: 5, pull: 5, push: 18 }
      - { id: ruck-6, workout: long-ruck, distance: 10 mi, pack: 45 lb }
  - phase: build # 7
    deload: true
    days:
      - { id: lower-7, workout: lower, sets: 2, reps: 5, load: 70% }
      - { id: easy-7, workout: strides-run, time: 45 min }
      - { id: walk-7, workout: easy-walk, time: 60 min }
      - { id: fitness-7, workout: service-test }
      - { id: run-7, workout: easy-run, time: 40 min }
      - { id: test-7, workout: ruck-test }
  - phase: build # 8
    days:
      - { id: lower-8, workout: lower, sets: 3, reps: 3, load: 85% }
      - { id: speed-8, workout: threshold-run, repeats: 3, time: 9 min }
      - { id: grind-8, workout: grind, rounds: 5, distance: 3 mi }
      - { id: run-8, workout: long-run, time: 70 min }
      - { id: upper-8, workout: upper, load: 80%, rounds: 5, pull: 6, push: 18 }
      - { id: ruck-8, workout: long-ruck, distance: 11 mi, pack: 45 lb, notes: Take half of this one over trails or sand. }
  - phase: build # 9
    days:
      - { id: lower-9, workout: lower, sets: 3, reps: 3, load: 85% }
      - { id: speed-9, workout: track-repeats, repeats: 6, distance: 800 m }
      - { id: grind-9, workout: grind, rounds: 6, distance: 3 mi }
      - { id: run-9, workout: long-run, time: 75 min }
      - { id: upper-9, workout: upper, load: 80%, rounds: 5, pull: 6, push: 20 }
      - { id: ruck-9, workout: long-ruck, distance: 10 mi, pack: 50 lb }
  - phase: build # 10
    deload: true
    days:
      - { id: lower-10, workout: lower, sets: 2, reps: 5, load: 70% }
      - { id: speed-10, workout: strides-run, time: 45 min }
      - { id: grind-10, workout: grind, rounds: 3, distance: 2.5 mi }
      - { id: run-10, workout: easy-run, time: 55 min }
      - { id: upper-10, workout: upper, load: 67.5%, rounds: 3, pull: 6, push: 18 }
      - { id: ruck-10, workout: long-ruck, distance: 7 mi, pack: 45 lb, key: false }
  - phase: peak # 11
    days:
      - { id: lower-11, workout: lower, sets: 3, reps: 3, load: 82.5% }
      - { id: speed-11, workout: threshold-run, repeats: 3, time: 10 min }
      - { id: grind-11, workout: grind, rounds: 6, distance: 3.5 mi }
      - { id: run-11, workout: long-run, time: 80 min }
      - { id: upper-11, workout: upper, load: 80%, rounds: 6, pull: 6, push: 20 }
      - { id: ruck-11, workout: long-ruck, distance: 11 mi, pack: 50 lb, notes: "Start in the dark, on a route that you know, with a light." }
  - phase: peak # 12
    days:
      - { id: lower-12, workout: lower, sets: 3, reps: 3, load: 82.5% }
      - { id: speed-12, workout: track-repeats, repeats: 6, distance: 800 m }
      - { id: grind-12, workout: grind, rounds: 6, distance: 3.5 mi }
      - { id: run-12, workout: long-run, time: 80 min }
      - { id: upper-12, workout: upper, load: 80%, rounds: 6, pull: 7, push: 22 }
      - { id: ruck-12, workout: long-ruck, distance: 12 mi, pack: 50 lb, notes: "Dress rehearsal: use the boots, socks and pack that you will take to the course." }
  - phase: taper # 13
    days:
      - { id: lower-13, workout: lower, sets: 2, reps: 3, load: 77.5% }
      - { id: easy-13, workout: strides-run, time: 40 min }
      - { id: walk-13, workout: loosen-up, time: 40 min }
      - { id: fitness-13, workout: service-test }
      - { id: run-13, workout: easy-run, time: 30 min }
      - { id: test-13, workout: ruck-test }
  - phase: taper # 14
    days:
      - { id: upper-14, workout: upper, load: 70%, rounds: 3, pull: 5, push: 15 }
      - { id: speed-14, workout: track-repeats, repeats: 4, distance: 400 m }
      - { id: grind-14, workout: grind, rounds: 2, distance: 2 mi }
      - { id: run-14, workout: strides-run, time: 30 min }
      - { id: walk-14, workout: loosen-up, time: 40 min }
      - { id: event, workout: event }
