id: hang-power-clean
name: Hang power clean
kind: barbell
isMaxTracked: true
cues:
  - Hinge to above the knee
  - Jump and shrug
  - Whip the elbows through
  - Catch in a quarter squat
