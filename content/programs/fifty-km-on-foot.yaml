id: fifty-km-on-foot
title: 50 km on Foot
category: endurance
level: advanced
summary: >-
  A whole day of moving, for a long march, a challenge walk or a first ultra at hiking pace. The
  long day grows to eight hours, and each one rehearses eating, drinking and foot care.
goals: [endurance, mountain]
audience: [Long-distance hikers, First ultra, Endurance marches]
requirements:
  - You can give most of one weekend day to training in the last two months.
equipment: [Day pack or vest, Trail shoes, Head torch, "A hill, stairs or treadmill", Dumbbells, Box]
weekdays: [tue, wed, thu, sat, sun]
entry: { weeklyTime: 7 h, longestRun: 45 min, longestWalk: 16 km, pack: 5 kg, weeklyGain: 600 m }
goalEvent: { name: 50 km on foot }

workouts:
  uphill:
    title: Uphill tempo
    purpose: Make the climbs of a long day cost less.
    notes: Hike with purpose, hands on thighs or on poles, at an effort that you could hold for an hour. Walk down easily.
    blocks:
      - title: Warm-up
        role: warmup
        steps:
          - { movement: leg-swing, reps: 8, perSide: true }
          - { movement: walk, time: 8 min, zone: 2 }
      - title: Climb
        clock: interval
        steps:
          - { movement: uphill-hike, repeats: $repeats, time: 6 min, gain: 55 m, zone: 3, rest: 3 min }
      - walk-down

  long:
    title: Long day
    key: true
    purpose: Build time on your feet, and train your stomach along with your legs.
    notes: >-
      Hike the climbs, and jog gentle descents only if it feels easy. Eat from the first half hour,
      before you are hungry, and drink to thirst. Write down what you ate and how it sat.
    blocks:
      - pack-warm-up
      - title: Hike
        steps:
          - { movement: hike, distance: $distance, gain: $gain, pack: 5 kg, zone: 2 }
      - leg-stretch

  test:
    title: 8 km walk test
    test: true
    benchmark: 8 km walk
    purpose: Measure your fast walking pace, which decides how long the day will take.
    notes: Use the same flat route each time, and keep one foot on the ground.
    blocks:
      - pack-warm-up
      - title: Test
        clock: stopwatch
        steps:
          - { movement: walk, distance: 8 km, pack: 5 kg, zone: 3 }
      - leg-stretch

  event:
    title: The 50 km
    key: true
    test: true
    benchmark: 50 km on foot
    purpose: Keep moving, keep eating, and finish.
    notes: >-
      Treat it as five stages, and think only of the one that you are in. Eat on a timer, keep
      stops short, and change socks at halfway. When your mood drops, eat first and decide later.
      Tell someone your route and finish time.
    blocks:
      - pack-warm-up
      - title: Event
        clock: stopwatch
        steps:
          - { movement: hike, distance: 50 km, gain: 700 m, pack: 5 kg, zone: 2 }

weeks:
  - phase: base # 1
    days:
      - { id: strength-1, workout: trail-strength, sets: 3, reps: 8 }
      - { id: run-1, workout: easy-run, time: 35 min }
      - { id: test-1, workout: test }
      - { id: long-1, workout: long, distance: 16 km, gain: 400 m, notes: "Fuel: try one small snack, such as half a bar, every half hour." }
      - { id: walk-1, workout: easy-walk, time: 30 min }
  - phase: base # 2
    days:
      - { id: strength-2, workout: trail-strength, sets: 3, reps: 10 }
      - { id: run-2, workout: easy-run, time: 45 min }
      - { id: uphill-2, workout: uphill, repeats: 4 }
      - { id: long-2, workout: long, distance: 17.5 km, gain: 400 m, notes: "Fuel: set a half-hour timer, and eat whenever it rings." }
      - { id: walk-2, workout: easy-walk, time: 70 min }
  - phase: base # 3
    days:
      - { id: strength-3, workout: trail-strength, sets: 3, reps: 12 }
      - { id: run-3, workout: easy-run, time: 45 min }
      - { id: uphill-3, workout: uphill, repeats: 5 }
      - { id: long-3, workout: long, distance: 19 km, gain: 400 m, notes: "Fuel: note how much you drink in an hour, and the temperature." }
      - { id: walk-3, workout: easy-walk, time: 75 min }
  - phase: base # 4
    deload: true
    days:
      - { id: strength-4, workout: trail-strength, sets: 2, reps: 10 }
      - { id: run-4, workout: easy-run, time: 35 min }
      - { id: uphill-4, workout: uphill, repeats: 3 }
      - { id: long-4, workout: long, distance: 13 km, gain: 475 m, key: false }
      - { id: walk-4, workout: loosen-up, time: 40 min }
  - phase: base # 5
    days:
      - { id: strength-5, workout: trail-strength, sets: 3, reps: 8, notes: Go up a weight from the first month. }
      - { id: run-5, workout: strides-run, time: 45 min }
      - { id: uphill-5, workout: uphill, repeats: 5 }
      - { id: long-5, workout: long, distance: 20.5 km, gain: 475 m, notes: "Fuel: read your labels, and try about 40 g of carbohydrate an hour." }
      - { id: walk-5, workout: easy-walk, time: 75 min }
  - phase: build # 6
    days:
      - { id: strength-6, workout: trail-strength, sets: 3, reps: 10 }
      - { id: run-6, workout: strides-run, time: 48 min }
      - { id: uphill-6, workout: uphill, repeats: 6 }
      - { id: long-6, workout: long, distance: 22.5 km, gain: 475 m, notes: "Fuel: add something salty, such as crisps, broth or a sandwich." }
      - { id: walk-6, workout: easy-walk, time: 75 min }
  - phase: build # 7
    days:
      - { id: strength-7, workout: trail-strength, sets: 3, reps: 12 }
      - { id: run-7, workout: strides-run, time: 50 min }
      - { id: uphill-7, workout: uphill, repeats: 6 }
      - { id: long-7, workout: long, distance: 24.5 km, gain: 475 m, notes: "Feet: stop at halfway to dry them and change socks, in under five minutes." }
      - { id: walk-7, workout: easy-walk, time: 85 min }
  - phase: build # 8
    deload: true
    days:
      - { id: strength-8, workout: trail-strength, sets: 2, reps: 8 }
      - { id: run-8, workout: easy-run, time: 30 min }
      - { id: test-8, workout: test }
      - { id: long-8, workout: long, distance: 15 km, gain: 550 m, key: false }
      - { id: walk-8, workout: loosen-up, time: 30 min }
  - phase: build # 9
    days:
      - { id: strength-9, workout: trail-strength, sets: 3, reps: 8 }
      - { id: run-9, workout: strides-run, time: 50 min }
      - { id: uphill-9, workout: uphill, repeats: 6 }
      - { id: long-9, workout: long, distance: 26.5 km, gain: 550 m, notes: "Fuel: if 40 g an hour sat well, try 50 to 60 g. If not, change the food." }
      - { id: walk-9, workout: easy-walk, time: 80 min }
  - phase: build # 10
    days:
      - { id: strength-10, workout: trail-strength, sets: 3, reps: 8 }
      - { id: run-10, workout: easy-run, time: 55 min }
      - { id: uphill-10, workout: uphill, repeats: 7 }
      - { id: long-10, workout: long, distance: 29 km, gain: 550 m, notes: "Fuel: eat a small real meal at halfway, while walking." }
      - { id: walk-10, workout: easy-walk, time: 80 min }
  - phase: build # 11
    days:
      - { id: strength-11, workout: trail-strength, sets: 3, reps: 6 }
      - { id: run-11, workout: easy-run, time: 55 min }
      - { id: uphill-11, workout: uphill, repeats: 7 }
      - { id: long-11, workout: long, distance: 31.5 km, gain: 550 m, notes: "Kit: start before dawn, to try your torch and layers. Plan where to refill water." }
      - { id: walk-11, workout: easy-walk, time: 80 min }
  - phase: build # 12
    deload: true
    days:
      - { id: strength-12, workout: trail-strength, sets: 2, reps: 8 }
      - { id: run-12, workout: easy-run, time: 45 min }
      - { id: uphill-12, workout: uphill, repeats: 4 }
      - { id: long-12, workout: long, distance: 21 km, gain: 625 m, key: false }
      - { id: walk-12, workout: loosen-up, time: 45 min }
  - phase: peak # 13
    days:
      - { id: strength-13, workout: trail-strength, sets: 2, reps: 8 }
      - { id: run-13, workout: easy-run, time: 50 min }
      - { id: uphill-13, workout: uphill, repeats: 7 }
      - { id: long-13, workout: long, distance: 34 km, gain: 625 m, notes: "Fuel: find one food that you can still face in the seventh hour." }
      - { id: walk-13, workout: easy-walk, time: 70 min }
  - phase: peak # 14
    days:
      - { id: strength-14, workout: trail-strength, sets: 2, reps: 6 }
      - { id: run-14, workout: easy-run, time: 50 min }
      - { id: uphill-14, workout: uphill, repeats: 6 }
      - { id: long-14, workout: long, distance: 36 km, gain: 625 m, notes: "Dress rehearsal: the same breakfast, start time, kit and food as the event." }
      - { id: walk-14, workout: easy-walk, time: 60 min }
  - phase: taper # 15
    days:
      - { id: strength-15, workout: trail-strength, sets: 2, reps: 6 }
      - { id: run-15, workout: easy-run, time: 35 min }
      - { id: test-15, workout: test }
      - { id: long-15, workout: long, distance: 15 km, gain: 300 m, key: false }
      - { id: walk-15, workout: loosen-up, time: 30 min }
  - phase: taper # 16
    days:
      - { id: uphill-16, workout: uphill, repeats: 3 }
      - { id: walk-16, workout: easy-walk, time: 2 h }
      - { id: run-16, workout: strides-run, time: 25 min }
      - { id: loosen-16, workout: loosen-up, time: 25 min, notes: "Pack your food by the hour, and eat familiar, starchy meals today." }
      - { id: event, workout: event }
