id: egg-and-hummus-box
title: Egg and hummus box
summary: Pack it the night before for the long gap between meals.
category: snack
isVegetarian: true
durationMin: 15
servings: 2
kcal: 362
proteinG: 21
carbG: 36
fatG: 16
ingredients:
  - { name: eggs, qty: 4, category: protein }
  - { name: hummus, qty: 120, unit: g, category: other }
  - { name: carrots, qty: 2, category: produce }
  - { name: cucumber, qty: 150, unit: g, category: produce }
  - { name: wholemeal pitas, qty: 1, category: grains }
  - { name: salt, category: spices }
steps:
  - Lower the eggs into boiling water and cook for 10 minutes, then cool them in cold water.
  - Cut the carrots and cucumber into sticks and the pita into wedges.
  - Pack them with the hummus, the eggs and a pinch of salt, and keep the boxes cold.
