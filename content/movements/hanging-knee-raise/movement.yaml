id: hanging-knee-raise
name: Hanging knee raise
kind: bodyweight
cues:
  - Hang with long arms
  - Lift knees above the hips
  - Do not swing
  - Lower slowly
