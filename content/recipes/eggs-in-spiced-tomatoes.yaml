id: eggs-in-spiced-tomatoes
title: Eggs in spiced tomatoes
summary: Eggs poached in a pepper and chickpea sauce, with pita to wipe the pan.
category: breakfast
isVegetarian: true
durationMin: 25
servings: 2
kcal: 591
proteinG: 29
carbG: 69
fatG: 24
ingredients:
  - { name: eggs, qty: 4, category: protein }
  - { name: canned tomatoes, qty: 400, unit: g, category: pantry }
  - { name: 'canned chickpeas, drained', qty: 120, unit: g, category: pantry }
  - { name: red peppers, qty: 1, category: produce }
  - { name: onions, qty: 1, category: produce }
  - { name: garlic cloves, qty: 2, category: produce }
  - { name: feta, qty: 40, unit: g, category: dairy }
  - { name: wholemeal pitas, qty: 2, category: grains }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: ground cumin, qty: 1, unit: tsp, category: spices }
  - { name: smoked paprika, qty: 1, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Slice the onion and pepper, and soften them in the oil for 7 minutes.
  - Stir in the chopped garlic and the spices, then the tomatoes and chickpeas. Add salt and simmer for 8 minutes.
  - Crack the eggs into the sauce, cover, and cook gently for 5 to 6 minutes, until the whites set.
  - Crumble the feta on top and serve with the warmed pitas.
