id: run
name: Run
kind: run
cues:
  - Run tall and relaxed
  - Land under your hips
  - Take quick, light steps
  - Arms swing front to back
