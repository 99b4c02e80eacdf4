id: salted-baby-potatoes
title: Salted baby potatoes
summary: For the point in a long day when you cannot take anything else sweet.
category: trail
isVegetarian: true
durationMin: 25
servings: 4
kcal: 165
proteinG: 4
carbG: 31
fatG: 4
ingredients:
  - { name: baby potatoes, qty: 700, unit: g, category: produce }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: salt, qty: 1, unit: tsp, category: spices }
steps:
  - Boil the potatoes whole for 15 to 18 minutes, until a knife slides in.
  - Drain them, let them steam dry, and roll them in the oil and salt.
  - Chill, then bag them. Keep them cool and eat them the same day.
