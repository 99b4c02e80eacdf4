id: tuna-pasta-salad
title: Tuna pasta salad
summary: Needs no reheating and keeps for three days in the fridge, so it suits shift work.
category: lunch
durationMin: 20
servings: 3
kcal: 606
proteinG: 39
carbG: 85
fatG: 13
ingredients:
  - { name: pasta, qty: 270, unit: g, category: grains }
  - { name: 'canned tuna, drained', qty: 300, unit: g, category: protein }
  - { name: frozen sweetcorn, qty: 150, unit: g, category: other }
  - { name: tomatoes, qty: 250, unit: g, category: produce }
  - { name: celery sticks, qty: 2, category: produce }
  - { name: low-fat Greek yogurt, qty: 150, unit: g, category: dairy }
  - { name: olive oil, qty: 2, unit: tbsp, category: pantry }
  - { name: mustard, qty: 1, unit: tbsp, category: pantry }
  - { name: lemons, qty: 1, category: produce }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Boil the pasta in salted water, adding the sweetcorn for the last 3 minutes. Rinse both under cold water and drain.
  - Whisk the yogurt, oil, mustard, lemon juice and pepper in a large bowl.
  - Fold in the pasta, sweetcorn, flaked tuna, chopped tomatoes and sliced celery. Keep it chilled.
