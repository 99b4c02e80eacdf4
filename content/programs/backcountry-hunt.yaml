id: backcountry-hunt
title: Backcountry Hunt
category: mountain
level: advanced
summary: >-
  Hike in with camp, do it again tomorrow, and carry a heavy load out. Weekends are back to back:
  a long day in the hills, then a second day or a short, heavy pack-out.
goals: [mountain, endurance]
audience: [Backcountry hunters, Guides, Wildland crews]
requirements:
  - You can deadlift and front squat with sound form.
  - Pack-outs reach 70 lb (32 kg). If that is over 40% of your body weight, stop adding weight at 40%.
equipment: [Frame pack and sandbags, Trekking poles, Barbell and rack, Dumbbells, Box]
weekdays: [tue, wed, thu, sat, sun]
entry: { weeklyTime: 5 h, longestWalk: 6 mi, pack: 40 lb, weeklyGain: 1500 ft }
goalEvent: { name: Pack-out }
waivers:
  - check: ruck-frequency
    reason: A hunt means loaded days in a row, so weekends pair two. Monday and Friday are rest days.
  - check: heavy-pack
    weeks: [5, 7, 9, 12]
    reason: A load of meat weighs this much. Heavy carries are short, slow and two weeks or more apart.

workouts:
  strength:
    title: Heavy legs and back
    purpose: Get strong enough to stand up under a loaded pack and stay upright on bad ground.
    notes: Leave two reps in reserve. If the weekend is still in your legs, take longer rests before you take off weight.
    blocks:
      - lower-warm-up
      - title: Strength
        steps:
          - { movement: deadlift, sets: $sets, reps: $reps, ofMax: $load, rest: 150 s }
          - { movement: front-squat, sets: $sets, reps: $reps, ofMax: $load, rest: 150 s }
          - { movement: step-down, sets: 3, reps: 8, perSide: true, rest: 60 s, notes: Lower for a count of three. }
      - trunk

  step-ups:
    title: Loaded step-ups
    purpose: Bank climbing in the middle of the week, wherever you live.
    notes: Change the leading leg every ten steps and stand fully on top. Count in fifties. A real hill is just as good.
    blocks:
      - pack-warm-up
      - title: Climb
        steps:
          - { movement: loaded-step-up, gain: $gain, pack: $pack, zone: 2 }
      - leg-stretch

  upper:
    title: Shoulders, grip and a walk
    purpose: Build the pulling and carrying strength for a bow, a pack and a day of field work.
    notes: Pause at the top of each row. The walk is for recovery, so leave the pack behind.
    blocks:
      - upper-warm-up
      - title: Upper body
        format: circuit
        steps:
          - { movement: dumbbell-row, sets: $sets, reps: 10, perSide: true, rest: 30 s }
          - { movement: dumbbell-press, sets: $sets, reps: 8, rest: 30 s }
          - { movement: sandbag-carry, sets: $sets, distance: 50 m, rest: 90 s }
      - title: Walk
        steps:
          - { movement: walk, time: $walk, zone: 2 }

  hike:
    title: Long day in the hills
    key: true
    purpose: Cover rough ground for hours with camp on your back.
    notes: >-
      Get off the trail where you may: side slopes and deadfall train ankles as paths cannot. Eat
      every 45 minutes, and have a full meal afterwards, because tomorrow counts too.
    blocks:
      - pack-warm-up
      - title: Hike
        steps:
          - { movement: hike, distance: $distance, gain: $gain, pack: $pack, zone: 2 }
      - leg-stretch

  second-day:
    title: Second day
    key: true
    purpose: Learn how your legs and feet behave on the morning after a long day.
    notes: Start early, in yesterday's boots. Stiffness should ease within 20 minutes; if a pain sharpens instead, turn back.
    blocks:
      - pack-warm-up
      - title: Hike
        steps:
          - { movement: hike, distance: $distance, pack: 35 lb, zone: 2 }
      - leg-stretch

  pack-out:
    title: Heavy pack-out
    key: true
    purpose: Get used to a heavy load on tired legs, a little at a time.
    notes: >-
      Strap the weight tight against the frame, and put the pack on from a tailgate or while
      seated. Use poles and even ground. Pace does not matter. If your arms go numb, take it off.
    blocks:
      - pack-warm-up
      - title: Carry
        steps:
          - { movement: hike, distance: 2.5 mi, pack: $pack, zone: 2 }
      - leg-stretch

  test:
    title: 3-mile pack test
    test: true
    benchmark: 3-mile pack test
    purpose: Measure how fast you move under load.
    notes: Walk a flat route with no running. For comparison, wildland firefighters on arduous duty must finish in 45 minutes.
    blocks:
      - pack-warm-up
      - title: Test
        clock: stopwatch
        steps:
          - { movement: ruck, distance: 3 mi, pack: 45 lb, zone: 4 }
      - walk-down

  event:
    title: The pack-out
    key: true
    test: true
    benchmark: Pack-out
    purpose: Carry a full load out over real ground, and finish able to go back for another.
    notes: >-
      Rest for five minutes in every thirty, with the pack propped on a log or bank. Go slowest
      downhill. If your hunt starts today, let the real thing be the test.
    blocks:
      - pack-warm-up
      - title: Event
        clock: stopwatch
        steps:
          - { movement: hike, distance: 3 mi, gain: 400 ft, pack: 70 lb, zone: 3 }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: strength-1, workout: strength, sets: 4, reps: 5, load: 70% }
      - { id: steps-1, workout: step-ups, gain: 600 ft, pack: 25 lb }
      - { id: upper-1, workout: upper, sets: 3, walk: 30 min }
      - { id: test-1, workout: test }
      - { id: hike-1, workout: hike, distance: 5 mi, gain: 1000 ft, pack: 30 lb }
  - phase: base # 2
    days:
      - { id: strength-2, workout: strength, sets: 4, reps: 5, load: 72.5% }
      - { id: steps-2, workout: step-ups, gain: 750 ft, pack: 25 lb }
      - { id: upper-2, workout: upper, sets: 3, walk: 30 min }
      - { id: hike-2, workout: hike, distance: 6 mi, gain: 1000 ft, pack: 30 lb }
      - { id: carry-2, workout: pack-out, pack: 50 lb }
  - phase: base # 3
    days:
      - { id: strength-3, workout: strength, sets: 4, reps: 5, load: 75% }
      - { id: steps-3, workout: step-ups, gain: 750 ft, pack: 30 lb }
      - { id: upper-3, workout: upper, sets: 4, walk: 35 min }
      - { id: hike-3, workout: hike, distance: 6 mi, gain: 1250 ft, pack: 30 lb }
      - { id: carry-3, workout: pack-out, pack: 55 lb }
  - phase: base # 4
    deload: true
    days:
      - { id: strength-4, workout: strength, sets: 2, reps: 5, load: 65% }
      - { id: steps-4, workout: step-ups, gain: 500 ft, pack: 30 lb }
      - { id: upper-4, workout: upper, sets: 2, walk: 25 min }
      - { id: hike-4, workout: hike, distance: 4.5 mi, gain: 900 ft, pack: 35 lb }
      - { id: walk-4, workout: loosen-up, time: 30 min }
  - phase: build # 5
    days:
      - { id: strength-5, workout: strength, sets: 4, reps: 4, load: 77.5% }
      - { id: steps-5, workout: step-ups, gain: 900 ft, pack: 30 lb }
      - { id: upper-5, workout: upper, sets: 4, walk: 30 min }
      - { id: hike-5, workout: hike, distance: 7 mi, gain: 1250 ft, pack: 35 lb }
      - { id: carry-5, workout: pack-out, pack: 60 lb }
  - phase: build # 6
    days:
      - { id: strength-6, workout: strength, sets: 4, reps: 4, load: 80% }
      - { id: steps-6, workout: step-ups, gain: 850 ft, pack: 35 lb }
      - { id: upper-6, workout: upper, sets: 4, walk: 25 min }
      - { id: hike-6, workout: hike, distance: 7 mi, gain: 1600 ft, pack: 35 lb }
      - { id: second-6, workout: second-day, distance: 4 mi }
  - phase: build # 7
    days:
      - { id: strength-7, workout: strength, sets: 4, reps: 3, load: 82.5% }
      - { id: steps-7, workout: step-ups, gain: 1100 ft, pack: 35 lb }
      - { id: upper-7, workout: upper, sets: 4, walk: 35 min }
      - { id: hike-7, workout: hike, distance: 8 mi, gain: 1600 ft, pack: 35 lb }
      - { id: carry-7, workout: pack-out, pack: 65 lb }
  - phase: build # 8
    deload: true
    days:
      - { id: strength-8, workout: strength, sets: 2, reps: 5, load: 67.5% }
      - { id: steps-8, workout: step-ups, gain: 700 ft, pack: 30 lb }
      - { id: upper-8, workout: upper, sets: 2, walk: 30 min }
      - { id: test-8, workout: test }
      - { id: hike-8, workout: hike, distance: 5 mi, gain: 1100 ft, pack: 30 lb, key: false }
  - phase: peak # 9
    days:
      - { id: strength-9, workout: strength, sets: 3, reps: 3, load: 85% }
      - { id: steps-9, workout: step-ups, gain: 1000 ft, pack: 40 lb }
      - { id: upper-9, workout: upper, sets: 4, walk: 35 min }
      - { id: hike-9, workout: hike, distance: 8 mi, gain: 2100 ft, pack: 35 lb }
      - { id: carry-9, workout: pack-out, pack: 70 lb }
  - phase: peak # 10
    days:
      - { id: strength-10, workout: strength, sets: 3, reps: 3, load: 80% }
      - { id: steps-10, workout: step-ups, gain: 1100 ft, pack: 40 lb }
      - { id: upper-10, workout: upper, sets: 3, walk: 20 min }
      - { id: hike-10, workout: hike, distance: 9 mi, gain: 2100 ft, pack: 35 lb, notes: "Make this a scouting trip: sleep out, and eat what you will eat on the hunt." }
      - { id: second-10, workout: second-day, distance: 5 mi }
  - phase: taper # 11
    days:
      - { id: strength-11, workout: strength, sets: 2, reps: 3, load: 80% }
      - { id: steps-11, workout: step-ups, gain: 900 ft, pack: 35 lb }
      - { id: upper-11, workout: upper, sets: 3, walk: 35 min }
      - { id: test-11, workout: test }
      - { id: second-11, workout: second-day, distance: 4 mi, key: false }
  - phase: taper # 12
    days:
      - { id: strength-12, workout: strength, sets: 2, reps: 3, load: 70% }
      - { id: steps-12, workout: step-ups, gain: 600 ft, pack: 30 lb }
      - { id: walk-12, workout: easy-walk, time: 75 min }
      - { id: loosen-12, workout: loosen-up, time: 40 min }
      - { id: event, workout: event }
