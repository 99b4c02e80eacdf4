id: anywhere-conditioning
title: Anywhere Conditioning
category: conditioning
level: beginner
summary: >-
  Half an hour or so, three times a week, with a patch of floor and somewhere to jog. For a
  station, a deployment, a hotel room or a fresh start.
goals: [fat_loss, hybrid]
audience: [Shift workers, Travellers, Starting out]
requirements:
  - You can jog a mile (1.6 km), with walking breaks if you need them.
equipment: [A low bar or rail for rows]
weekdays: [mon, wed, sat]
entry: { weeklyTime: 75 min, longestRun: 15 min }

workouts:
  strength:
    title: Bodyweight strength
    purpose: Strengthen the whole body with slow, complete reps.
    notes: Raise your hands on a bench for easier push-ups, and stand taller for easier rows. End each set with two reps in reserve.
    blocks:
      - general-warm-up
      - title: Rounds
        format: circuit
        steps:
          - { movement: reverse-lunge, sets: $rounds, reps: $reps, perSide: true, rest: 20 s }
          - { movement: push-up, sets: $rounds, reps: $reps, rest: 20 s }
          - { movement: glute-bridge, sets: $rounds, reps: 15, rest: 20 s }
          - { movement: inverted-row, sets: $rounds, reps: $reps, rest: 20 s }
          - { movement: wall-sit, sets: $rounds, time: $hold, rest: 90 s }
      - leg-stretch

  intervals:
    title: Floor intervals
    purpose: Raise your heart rate and bring it down again, in no more room than a mat.
    notes: Work at a pace that you could repeat in the last round. For less impact, step the burpees and leave out the jumps.
    blocks:
      - general-warm-up
      - title: Intervals
        format: circuit
        clock: interval
        steps:
          - { movement: jump-squat, sets: $rounds, time: 20 s, rest: 40 s }
          - { movement: mountain-climber, sets: $rounds, time: $work, rest: $rest }
          - { movement: burpee, sets: $rounds, time: $work, rest: $rest }
          - { movement: plank, sets: $rounds, time: $work, rest: 60 s }
      - walk-down

  jog:
    title: Jog and walk
    purpose: Build easy endurance in pieces short enough to stay comfortable.
    notes: Jog slowly enough to talk, and walk every break, even when you feel that you do not need it.
    blocks:
      - easy-warm-up
      - title: Jog
        clock: interval
        steps:
          - { movement: run, repeats: $repeats, time: $time, zone: 2, rest: 2 min }
      - title: Walk
        steps:
          - { movement: walk, time: 12 min, zone: 2 }

  test:
    title: Push-up and mile test
    test: true
    benchmark: 1-mile run
    purpose: See where you stand, with two numbers that you can measure anywhere.
    notes: Use the same kind of push-up and the same route each time. Walking is allowed, and the clock keeps running.
    blocks:
      - general-warm-up
      - title: Push-ups
        steps:
          - { movement: push-up, toFailure: true, rest: 5 min, notes: Walk and jog a little during the rest. }
      - title: Mile
        clock: stopwatch
        steps:
          - { movement: run, distance: 1 mi, zone: 4 }
      - walk-down

weeks:
  - phase: base # 1
    days:
      - { id: strength-1, workout: strength, rounds: 3, reps: 6, hold: 20 s }
      - { id: intervals-1, workout: intervals, rounds: 3, work: 20 s, rest: 40 s }
      - { id: test-1, workout: test }
  - phase: base # 2
    days:
      - { id: strength-2, workout: strength, rounds: 3, reps: 8, hold: 30 s }
      - { id: intervals-2, workout: intervals, rounds: 4, work: 25 s, rest: 35 s }
      - { id: jog-2, workout: jog, repeats: 4, time: 4 min }
  - phase: base # 3
    deload: true
    days:
      - { id: strength-3, workout: strength, rounds: 2, reps: 8, hold: 30 s }
      - { id: intervals-3, workout: intervals, rounds: 3, work: 25 s, rest: 35 s }
      - { id: test-3, workout: test }
  - phase: build # 4
    days:
      - { id: strength-4, workout: strength, rounds: 4, reps: 8, hold: 35 s }
      - { id: intervals-4, workout: intervals, rounds: 4, work: 30 s, rest: 30 s }
      - { id: jog-4, workout: jog, repeats: 3, time: 5 min 30 s }
  - phase: build # 5
    days:
      - { id: strength-5, workout: strength, rounds: 4, reps: 10, hold: 45 s }
      - { id: intervals-5, workout: intervals, rounds: 5, work: 35 s, rest: 25 s }
      - { id: jog-5, workout: jog, repeats: 2, time: 9 min }
  - phase: taper # 6
    days:
      - { id: strength-6, workout: strength, rounds: 3, reps: 12, hold: 45 s }
      - { id: intervals-6, workout: intervals, rounds: 3, work: 35 s, rest: 25 s }
      - { id: test-6, workout: test }
