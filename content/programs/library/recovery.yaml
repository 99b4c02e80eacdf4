# Replaces the planned workout of any program on a red day.

title: Recovery session
purpose: Move enough to loosen up, and no more, so that tomorrow can be a training day.
notes: >-
  You should feel better at the end than at the start. If you are ill or in pain, rest instead.
  Eat full meals, drink with each of them, and get to bed early.
blocks:
  - title: Easy walk
    steps:
      - { movement: walk, time: 20 min, zone: 1, notes: Flat ground and no pack. }
  - title: Mobility
    role: mobility
    steps:
      - { movement: cat-cow, reps: 10 }
      - { movement: bird-dog, reps: 6, perSide: true }
      - { movement: hip-flexor-stretch, time: 45 s, perSide: true }
      - { movement: hamstring-stretch, time: 45 s, perSide: true }
      - { movement: childs-pose, time: 60 s }
