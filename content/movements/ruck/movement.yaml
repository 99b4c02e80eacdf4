id: ruck
name: Ruck
kind: ruck
cues:
  - Pack high and tight
  - Stand tall, lean slightly
  - Take short, quick steps
  - Walk, do not run
