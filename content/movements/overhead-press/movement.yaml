id: overhead-press
name: Overhead press
kind: barbell
isMaxTracked: true
cues:
  - Ribs down, glutes tight
  - Chin back as the bar passes
  - Lock out over mid-foot
  - Lower under control
