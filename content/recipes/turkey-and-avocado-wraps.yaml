id: turkey-and-avocado-wraps
title: Turkey and avocado wraps
summary: No cooking, and they can be eaten with one hand.
category: lunch
durationMin: 5
servings: 1
kcal: 676
proteinG: 40
carbG: 63
fatG: 30
ingredients:
  - { name: flour tortillas, qty: 2, category: grains }
  - { name: sliced turkey, qty: 140, unit: g, category: protein }
  - { name: avocados, qty: 0.5, category: produce }
  - { name: cheddar, qty: 25, unit: g, category: dairy }
  - { name: spinach, qty: 30, unit: g, category: produce }
  - { name: tomatoes, qty: 80, unit: g, category: produce }
  - { name: mustard, qty: 1, unit: tbsp, category: pantry }
  - { name: black pepper, category: spices }
steps:
  - Mash the avocado with the mustard and pepper, and spread it over the tortillas.
  - Layer on the spinach, turkey, grated cheddar and sliced tomatoes.
  - Fold in the sides, roll tightly and cut in half.
