id: roast-chickpea-quinoa-bowl
title: Roast chickpea quinoa bowl
summary: Roast sweet potato and crunchy chickpeas under a lemon and tahini dressing.
category: lunch
isVegetarian: true
durationMin: 40
servings: 3
kcal: 678
proteinG: 26
carbG: 97
fatG: 23
ingredients:
  - { name: quinoa, qty: 160, unit: g, category: grains }
  - { name: 'canned chickpeas, drained', qty: 400, unit: g, category: pantry }
  - { name: sweet potatoes, qty: 400, unit: g, category: produce }
  - { name: spinach, qty: 100, unit: g, category: produce }
  - { name: feta, qty: 75, unit: g, category: dairy }
  - { name: tahini, qty: 2, unit: tbsp, category: pantry }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: lemons, qty: 1, category: produce }
  - { name: ground cumin, qty: 2, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Heat the oven to 220 °C (425 °F). Dice the sweet potatoes and pat the chickpeas dry.
  - Toss both with the oil, cumin and salt, and roast for 25 to 30 minutes.
  - Rinse the quinoa and simmer it, covered, in twice its volume of water for 15 minutes. Stir in the spinach to wilt.
  - Whisk the tahini with the lemon juice and enough water to make it pour.
  - Pile everything into bowls, and add the dressing and crumbled feta.
