id: camp-couscous-with-chicken
title: Camp couscous with chicken
summary: A hot dinner in the hills that needs only boiling water.
category: trail
durationMin: 10
servings: 1
kcal: 913
proteinG: 45
carbG: 110
fatG: 33
ingredients:
  - { name: couscous, qty: 110, unit: g, category: grains }
  - { name: chicken pouch, qty: 100, unit: g, category: protein }
  - { name: dried apricots, qty: 30, unit: g, category: pantry }
  - { name: almonds, qty: 20, unit: g, category: pantry }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: curry powder, qty: 1, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - At home, bag the couscous with the chopped apricots and almonds, curry powder and salt. Carry the oil in a small bottle.
  - In camp, tip the bag into your pot and add boiling water to a finger's width above it.
  - Cover for 5 minutes, then stir in the oil and the chicken.
