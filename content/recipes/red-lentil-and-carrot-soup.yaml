id: red-lentil-and-carrot-soup
title: Red lentil and carrot soup
summary: Thick enough to count as a meal, and it travels well in a flask.
category: lunch
isVegetarian: true
durationMin: 35
servings: 4
kcal: 578
proteinG: 30
carbG: 93
fatG: 11
ingredients:
  - { name: red lentils, qty: 320, unit: g, category: pantry }
  - { name: carrots, qty: 4, category: produce }
  - { name: onions, qty: 1, category: produce }
  - { name: garlic cloves, qty: 3, category: produce }
  - { name: vegetable stock, qty: 1500, unit: ml, category: pantry }
  - { name: tomato paste, qty: 2, unit: tbsp, category: pantry }
  - { name: olive oil, qty: 2, unit: tbsp, category: pantry }
  - { name: ground cumin, qty: 2, unit: tsp, category: spices }
  - { name: lemons, qty: 1, category: produce }
  - { name: wholemeal bread slices, qty: 8, category: grains }
  - { name: salt, category: spices }
steps:
  - Chop the onion, carrots and garlic, and soften them in the oil for 6 minutes.
  - Stir in the cumin and tomato paste and cook for 1 minute.
  - Add the rinsed lentils and the stock. Simmer for 20 minutes, until the lentils fall apart.
  - Blend or mash, season with salt and lemon juice, and serve with the bread.
