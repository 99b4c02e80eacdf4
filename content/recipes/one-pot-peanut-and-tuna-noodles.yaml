id: one-pot-peanut-and-tuna-noodles
title: One-pot peanut and tuna noodles
summary: The noodles soak instead of boiling, which saves stove fuel.
category: trail
durationMin: 10
servings: 1
kcal: 769
proteinG: 35
carbG: 94
fatG: 29
ingredients:
  - { name: thin rice noodles, qty: 100, unit: g, category: grains }
  - { name: tuna pouch, qty: 75, unit: g, category: protein }
  - { name: peanut butter, qty: 40, unit: g, category: pantry }
  - { name: salted peanuts, qty: 15, unit: g, category: pantry }
  - { name: soy sauce, qty: 1, unit: tbsp, category: pantry }
  - { name: garlic powder, qty: 0.5, unit: tsp, category: spices }
  - { name: chilli flakes, category: spices }
steps:
  - At home, mix the peanut butter, soy sauce, garlic powder and chilli in a small leakproof pot.
  - In camp, barely cover the noodles with boiling water and leave them, covered, for 4 minutes.
  - Pour most of the water into your mug to drink, stir in the sauce and tuna, and top with the peanuts.
