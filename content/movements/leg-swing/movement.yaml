id: leg-swing
name: Leg swing
kind: mobility
cues:
  - Stand tall on one leg
  - Swing from the hip
  - Keep the trunk still
  - Build the range gradually
