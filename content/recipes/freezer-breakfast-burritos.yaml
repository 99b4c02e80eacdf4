id: freezer-breakfast-burritos
title: Freezer breakfast burritos
summary: Two to a serving. Make a batch on Sunday and reheat them through the week.
category: breakfast
isVegetarian: true
durationMin: 30
servings: 4
kcal: 664
proteinG: 31
carbG: 69
fatG: 29
ingredients:
  - { name: eggs, qty: 8, category: protein }
  - { name: flour tortillas, qty: 8, category: grains }
  - { name: 'canned pinto beans, drained', qty: 240, unit: g, category: pantry }
  - { name: red peppers, qty: 1, category: produce }
  - { name: onions, qty: 1, category: produce }
  - { name: cheddar, qty: 100, unit: g, category: dairy }
  - { name: salsa, qty: 120, unit: g, category: pantry }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: ground cumin, qty: 1, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Dice the pepper and onion, and soften them in the oil over medium heat for 6 minutes.
  - Add the cumin and beans, and crush about half the beans with the spoon.
  - Beat the eggs with salt, pour them in, and stir until just set. Let the filling cool.
  - Spoon it onto the tortillas, add salsa and grated cheddar, fold in the sides and roll tightly.
  - Wrap and freeze. To serve, unwrap and microwave for 3 to 4 minutes, turning once, until hot in the middle.
