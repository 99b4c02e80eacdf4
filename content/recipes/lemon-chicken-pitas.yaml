id: lemon-chicken-pitas
title: Lemon chicken pitas
summary: Oregano chicken, salad and garlic yogurt, stuffed into warm bread.
category: lunch
durationMin: 20
servings: 2
kcal: 516
proteinG: 41
carbG: 64
fatG: 13
ingredients:
  - { name: chicken, qty: 200, unit: g, category: protein }
  - { name: wholemeal pitas, qty: 3, category: grains }
  - { name: low-fat Greek yogurt, qty: 150, unit: g, category: dairy }
  - { name: cucumber, qty: 120, unit: g, category: produce }
  - { name: tomatoes, qty: 150, unit: g, category: produce }
  - { name: garlic cloves, qty: 1, category: produce }
  - { name: lemons, qty: 0.5, category: produce }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: dried oregano, qty: 2, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Slice the chicken into strips and toss it with the oil, oregano, lemon juice and salt.
  - Grate the cucumber, squeeze out its water, and stir it into the yogurt with the crushed garlic.
  - Fry the chicken over medium-high heat for 6 to 7 minutes, until browned and cooked through.
  - Warm and halve the pitas, then fill them with the chicken, sliced tomatoes and yogurt.
