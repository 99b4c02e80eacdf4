id: hill-run
name: Hill run
kind: climb
cues:
  - Lean from the ankles
  - Shorten your stride
  - Drive the arms
  - Look up the hill
