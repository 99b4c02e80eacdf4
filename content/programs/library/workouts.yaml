# Workouts that any program's days may name. docs/content.md describes the format.

easy-run:
  title: Easy run
  purpose: Build the aerobic base that every harder day draws on.
  notes: >-
    Run slowly enough to talk in full sentences, and walk the hills if that is what it takes.
    Finish feeling that you could do it again.
  blocks:
    - easy-warm-up
    - title: Run
      steps:
        - { movement: run, time: $time, zone: 2 }

strides-run:
  title: Easy run and strides
  purpose: Add easy volume, then remind your legs how to move quickly without tiring them.
  notes: >-
    A stride builds smoothly to about nine tenths of top speed and eases off again. Stay tall and
    loose, and walk until your breathing settles before the next.
  blocks:
    - easy-warm-up
    - title: Run
      steps:
        - { movement: run, time: $time, zone: 2 }
    - title: Strides
      clock: interval
      steps:
        - { movement: strides, repeats: 5, time: 20 s, zone: 4, rest: 60 s }

long-run:
  title: Long run
  key: true
  purpose: Extend the time that you can keep running, the surest way to better endurance.
  notes: >-
    Start slower than feels necessary and hold the same effort to the end. Past an hour, carry
    water and eat a little every half hour.
  blocks:
    - easy-warm-up
    - title: Run
      steps:
        - { movement: run, time: $time, zone: 2 }
    - leg-stretch

threshold-run:
  title: Threshold repeats
  purpose: Raise the pace that you can hold for about an hour.
  notes: >-
    This is comfortably hard, not a race. The last repeat should match the first, with one more
    left in you. Jog or walk the rests.
  blocks:
    - fast-run-warm-up
    - title: Repeats
      clock: interval
      steps:
        - { movement: run, repeats: $repeats, time: $time, zone: 4, rest: 90 s }
    - jog-down

track-repeats:
  title: Fast repeats
  purpose: Lift your top aerobic speed, so that test pace feels less urgent.
  notes: >-
    Use a track or a flat, measured stretch, and run every repeat in the same time. If two in a
    row are clearly slower, stop there.
  blocks:
    - fast-run-warm-up
    - title: Repeats
      clock: interval
      steps:
        - { movement: run, repeats: $repeats, distance: $distance, zone: 5, rest: 2 min }
    - jog-down

hill-repeats:
  title: Hill repeats
  purpose: Build leg power and a strong stride, with less pounding than fast running on the flat.
  notes: >-
    Pick a slope that you can run without leaning from the waist. Take short, quick steps, drive
    the arms, and walk all the way down.
  blocks:
    - fast-run-warm-up
    - title: Climb
      clock: interval
      steps:
        - { movement: hill-run, repeats: $repeats, time: 60 s, gain: 12 m, zone: 4, rest: 2 min }
    - jog-down

easy-walk:
  title: Easy walk
  purpose: Add time on your feet that costs almost nothing to recover from.
  notes: Leave the pack at home. Walk briskly, on trails or grass if you can.
  blocks:
    - easy-warm-up
    - title: Walk
      steps:
        - { movement: walk, time: $time, zone: 2 }

loosen-up:
  title: Walk and loosen up
  purpose: Stay loose while the work of the last weeks sinks in.
  notes: >-
    Nothing that you do today adds fitness, so keep it gentle. Feeling restless or heavy-legged
    when training drops is common.
  blocks:
    - easy-warm-up
    - title: Walk
      steps:
        - { movement: walk, time: $time, zone: 1 }
    - title: Mobility
      role: mobility
      steps:
        - { movement: cat-cow, reps: 8 }
        - { movement: hamstring-stretch, time: 30 s, perSide: true }
        - { movement: calf-stretch, time: 30 s, perSide: true }

long-ruck:
  title: Long ruck
  key: true
  purpose: Get your feet, hips and shoulders used to hours under load.
  notes: >-
    Walk, never run. Pack the weight high and close to your back, and carry water on top of it.
    Stop and tape a hot spot as soon as you feel one. Past 90 minutes, eat something every half
    hour.
  blocks:
    - pack-warm-up
    - title: Ruck
      steps:
        - { movement: ruck, distance: $distance, pack: $pack, zone: 2 }
    - leg-stretch

runner-strength:
  title: Strength for running
  purpose: Strengthen the calves, hips and trunk that hold your stride together late in a run.
  notes: Choose loads that leave three reps in reserve. You should be able to run well tomorrow.
  blocks:
    - lower-warm-up
    - title: Legs
      steps:
        - { movement: split-squat, sets: $sets, reps: 8, perSide: true, rest: 60 s }
        - { movement: single-leg-deadlift, sets: $sets, reps: 8, perSide: true, rest: 60 s }
        - { movement: calf-raise, sets: $sets, reps: 15, rest: 45 s }
    - trunk

trail-strength:
  title: Strength for the trail
  purpose: Build legs that climb one step at a time and still brake well on the way down.
  notes: >-
    Lower for a slow count of three on every step-down, because descents are what make legs sore.
    Leave two reps in reserve on the loaded lifts.
  blocks:
    - lower-warm-up
    - title: Legs
      steps:
        - { movement: goblet-squat, sets: $sets, reps: $reps, rest: 90 s }
        - { movement: single-leg-deadlift, sets: $sets, reps: $reps, perSide: true, rest: 60 s }
        - { movement: step-down, sets: $sets, reps: $reps, perSide: true, rest: 60 s }
    - title: Calves and trunk
      format: superset
      steps:
        - { movement: calf-raise, sets: $sets, reps: 15, rest: 15 s }
        - { movement: suitcase-carry, sets: $sets, time: 30 s, perSide: true, rest: 45 s }

five-km-test:
  title: 5 km test
  test: true
  benchmark: 5 km run
  purpose: Measure your running. The result sets every run pace until the next test.
  notes: >-
    Use the same flat, measured route each time. Hold back for the first fifth, settle in, and
    spend what is left in the last fifth.
  blocks:
    - fast-run-warm-up
    - title: Test
      clock: stopwatch
      steps:
        - { movement: run, distance: 5 km, zone: 5 }
    - walk-down

service-test:
  title: Fitness test
  test: true
  benchmark: 2-mile run
  purpose: Measure the four things that most service tests ask for. The run sets your paces.
  notes: >-
    Count only strict reps, and keep the same order and rests each time. This is not an official
    test, so check your own service's current events and standards.
  blocks:
    - general-warm-up
    - title: Strength endurance
      steps:
        - { movement: hand-release-push-up, toFailure: true, rest: 4 min, notes: As many as you can in two minutes. }
        - { movement: pull-up, toFailure: true, rest: 4 min }
        - { movement: sit-up, toFailure: true, rest: 8 min, notes: As many as you can in two minutes. Jog a little during the rest. }
    - title: Run
      clock: stopwatch
      steps:
        - { movement: run, distance: 2 mi, zone: 5 }
    - walk-down
