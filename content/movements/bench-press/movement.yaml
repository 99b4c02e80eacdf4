id: bench-press
name: Bench press
kind: barbell
isMaxTracked: true
cues:
  - Feet flat, shoulders back
  - Lower to the lower chest
  - Forearms vertical
  - Press up and slightly back
