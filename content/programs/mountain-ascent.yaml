id: mountain-ascent
title: Mountain Ascent
category: mountain
level: intermediate
summary: >-
  Train for a summit day by height gained, not distance. The climb grows first and the pack
  follows. Every climb can be done on a box, stairs or a treadmill.
goals: [mountain, endurance]
audience: [Mountaineers, Ski tourers, Mountain rescue]
requirements:
  - You hike on hills most months.
  - This trains your legs and lungs. It does not teach mountain skills or prepare you for altitude.
equipment: [Pack and water containers, "A hill, stairs, box or treadmill", Dumbbells]
weekdays: [mon, tue, thu, sat]
entry: { weeklyTime: 3 h, longestRun: 40 min, pack: 8 kg, weeklyGain: 600 m }
goalEvent: { name: Summit climb, standard: 2 h 15 min }

workouts:
  repeats:
    title: Loaded hill repeats
    purpose: Raise the rate at which you can climb with a pack.
    notes: Hike hard without running. Plant the whole foot, keep your chest up, and come down slowly.
    blocks:
      - title: Warm-up
        role: warmup
        steps:
          - { movement: leg-swing, reps: 8, perSide: true }
          - { movement: walk, time: 10 min, zone: 2 }
      - title: Climb
        clock: interval
        steps:
          - { movement: uphill-hike, repeats: $repeats, time: 5 min, gain: 45 m, pack: $pack, zone: 4, rest: 3 min }
      - walk-down

  climb:
    title: Long climb
    key: true
    purpose: Build the steady, hours-long climbing that a summit day asks for.
    notes: >-
      Find a rhythm that needs no stops; laps of a small hill count. Carry the weight as water, so
      that you can pour it out at the top. On a box or treadmill, swap the descent for a flat walk.
    blocks:
      - pack-warm-up
      - title: Up
        steps:
          - { movement: uphill-hike, gain: $gain, pack: $pack, zone: 2 }
      - title: Down
        steps:
          - { movement: hike, time: $down, zone: 1, notes: "Empty the pack, and take short, quiet steps." }
      - leg-stretch

  loaded-descent:
    title: Long climb
    key: true
    purpose: Climb for longer, and teach your legs to bring the pack back down.
    notes: >-
      Keep some weight for the descent, and use poles if you will on the day. Eat and drink while
      moving, every half hour. A box cannot train descents, so find a real hill or stairs if you can.
    blocks:
      - pack-warm-up
      - title: Up
        steps:
          - { movement: uphill-hike, gain: $gain, pack: $pack, zone: 2 }
      - title: Down
        steps:
          - { movement: hike, time: $down, pack: $downPack, zone: 1 }
      - leg-stretch

  test:
    title: Climb test
    test: true
    benchmark: Climb test
    purpose: Measure how fast you gain height with a light pack.
    notes: Use the same hill, stairs or box each time, or the times cannot be compared. Time only the way up.
    blocks:
      - pack-warm-up
      - title: Test
        clock: stopwatch
        steps:
          - { movement: uphill-hike, gain: 300 m, pack: 8 kg, zone: 4 }
      - title: Down
        role: cooldown
        steps:
          - { movement: hike, time: 25 min, zone: 1 }

  event:
    title: The summit climb
    key: true
    test: true
    benchmark: Summit climb
    purpose: Make one long ascent with your trip pack, without a long stop.
    notes: >-
      Climb the first third slower than you want to. Time only the ascent. On a real mountain, set
      a turnaround time, tell someone your plan, and let the weather overrule the clock.
    blocks:
      - pack-warm-up
      - title: Event
        clock: stopwatch
        steps:
          - { movement: uphill-hike, gain: 1000 m, pack: 14 kg, zone: 3 }
      - leg-stretch

weeks:
  - phase: base # 1
    days:
      - { id: strength-1, workout: trail-strength, sets: 3, reps: 8 }
      - { id: run-1, workout: easy-run, time: 40 min }
      - { id: repeats-1, workout: repeats, repeats: 4, pack: 8 kg }
      - { id: test-1, workout: test }
  - phase: base # 2
    days:
      - { id: strength-2, workout: trail-strength, sets: 3, reps: 10 }
      - { id: run-2, workout: easy-run, time: 40 min }
      - { id: repeats-2, workout: repeats, repeats: 5, pack: 8 kg }
      - { id: climb-2, workout: climb, gain: 450 m, pack: 8 kg, down: 35 min }
  - phase: base # 3
    days:
      - { id: strength-3, workout: trail-strength, sets: 3, reps: 12 }
      - { id: run-3, workout: easy-run, time: 40 min }
      - { id: repeats-3, workout: repeats, repeats: 5, pack: 10 kg }
      - { id: climb-3, workout: climb, gain: 550 m, pack: 8 kg, down: 40 min }
  - phase: base # 4
    deload: true
    days:
      - { id: strength-4, workout: trail-strength, sets: 2, reps: 10 }
      - { id: run-4, workout: easy-run, time: 30 min }
      - { id: repeats-4, workout: repeats, repeats: 4, pack: 10 kg }
      - { id: climb-4, workout: climb, gain: 400 m, pack: 10 kg, down: 30 min }
  - phase: build # 5
    days:
      - { id: strength-5, workout: trail-strength, sets: 4, reps: 6, notes: Go up a weight from the first month. }
      - { id: run-5, workout: easy-run, time: 40 min }
      - { id: repeats-5, workout: repeats, repeats: 5, pack: 12 kg }
      - { id: climb-5, workout: climb, gain: 625 m, pack: 10 kg, down: 45 min }
  - phase: build # 6
    days:
      - { id: strength-6, workout: trail-strength, sets: 4, reps: 8 }
      - { id: run-6, workout: easy-run, time: 40 min }
      - { id: repeats-6, workout: repeats, repeats: 6, pack: 12 kg }
      - { id: climb-6, workout: loaded-descent, gain: 700 m, pack: 10 kg, down: 50 min, downPack: 5 kg }
  - phase: build # 7
    days:
      - { id: strength-7, workout: trail-strength, sets: 4, reps: 8 }
      - { id: run-7, workout: easy-run, time: 44 min }
      - { id: repeats-7, workout: repeats, repeats: 7, pack: 12 kg }
      - { id: climb-7, workout: loaded-descent, gain: 700 m, pack: 12 kg, down: 50 min, downPack: 8 kg }
  - phase: build # 8
    deload: true
    days:
      - { id: strength-8, workout: trail-strength, sets: 3, reps: 8 }
      - { id: walk-8, workout: easy-walk, time: 75 min }
      - { id: repeats-8, workout: repeats, repeats: 4, pack: 12 kg }
      - { id: test-8, workout: test }
  - phase: peak # 9
    days:
      - { id: strength-9, workout: trail-strength, sets: 3, reps: 8 }
      - { id: run-9, workout: easy-run, time: 45 min }
      - { id: repeats-9, workout: repeats, repeats: 6, pack: 14 kg }
      - { id: climb-9, workout: loaded-descent, gain: 875 m, pack: 12 kg, down: 65 min, downPack: 11 kg }
  - phase: peak # 10
    days:
      - { id: strength-10, workout: trail-strength, sets: 3, reps: 6 }
      - { id: run-10, workout: easy-run, time: 45 min }
      - { id: repeats-10, workout: repeats, repeats: 7, pack: 14 kg }
      - { id: climb-10, workout: loaded-descent, gain: 875 m, pack: 14 kg, down: 65 min, downPack: 14 kg, notes: "Dress rehearsal: carry your real kit, in your real boots." }
  - phase: taper # 11
    days:
      - { id: strength-11, workout: trail-strength, sets: 2, reps: 6 }
      - { id: walk-11, workout: easy-walk, time: 60 min }
      - { id: repeats-11, workout: repeats, repeats: 4, pack: 14 kg }
      - { id: test-11, workout: test }
  - phase: taper # 12
    days:
      - { id: walk-12, workout: easy-walk, time: 60 min }
      - { id: repeats-12, workout: repeats, repeats: 3, pack: 14 kg }
      - { id: loosen-12, workout: loosen-up, time: 35 min }
      - { id: event, workout: event }
