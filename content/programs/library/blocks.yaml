# Blocks that any workout may list by id. docs/content.md describes the format.

lower-warm-up:
  title: Warm-up
  role: warmup
  steps:
    - { movement: walk, time: 3 min, zone: 1 }
    - { movement: leg-swing, reps: 8, perSide: true }
    - { movement: glute-bridge, reps: 10 }
    - { movement: air-squat, reps: 10, notes: Then work up to your first load in two or three light sets. }

upper-warm-up:
  title: Warm-up
  role: warmup
  steps:
    - { movement: jumping-jack, time: 60 s }
    - { movement: arm-circle, reps: 12 }
    - { movement: cat-cow, reps: 8 }
    - { movement: push-up, reps: 6, notes: Then work up to your first load in two or three light sets. }

general-warm-up:
  title: Warm-up
  role: warmup
  steps:
    - { movement: jumping-jack, time: 90 s }
    - { movement: arm-circle, reps: 12 }
    - { movement: lateral-lunge, reps: 6, perSide: true }
    - { movement: air-squat, reps: 12 }

easy-warm-up:
  title: Warm-up
  role: warmup
  steps:
    - { movement: walk, time: 3 min, zone: 1 }
    - { movement: leg-swing, reps: 8, perSide: true }

fast-run-warm-up:
  title: Warm-up
  role: warmup
  steps:
    - { movement: run, time: 10 min, zone: 1 }
    - { movement: leg-swing, reps: 8, perSide: true }
    - { movement: strides, repeats: 3, time: 15 s, zone: 4, rest: 45 s }

pack-warm-up:
  title: Warm-up
  role: warmup
  steps:
    - { movement: leg-swing, reps: 8, perSide: true }
    - { movement: calf-raise, reps: 12 }
    - { movement: walk, time: 3 min, zone: 1, notes: Then put the pack on and settle the straps. }

jog-down:
  title: Cool-down
  role: cooldown
  steps:
    - { movement: run, time: 8 min, zone: 1 }

walk-down:
  title: Cool-down
  role: cooldown
  steps:
    - { movement: walk, time: 5 min, zone: 1 }

leg-stretch:
  title: Cool-down
  role: cooldown
  steps:
    - { movement: calf-stretch, time: 30 s, perSide: true }
    - { movement: hip-flexor-stretch, time: 30 s, perSide: true }

trunk:
  title: Trunk
  format: superset
  steps:
    - { movement: side-plank, sets: 2, time: 30 s, perSide: true, rest: 15 s }
    - { movement: dead-bug, sets: 2, reps: 6, perSide: true, rest: 30 s }
