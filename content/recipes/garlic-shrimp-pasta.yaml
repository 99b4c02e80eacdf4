id: garlic-shrimp-pasta
title: Garlic shrimp pasta
summary: On the table in the time that the pasta takes to boil.
category: dinner
durationMin: 15
servings: 2
kcal: 653
proteinG: 39
carbG: 84
fatG: 17
ingredients:
  - { name: peeled raw shrimp, qty: 350, unit: g, category: protein }
  - { name: pasta, qty: 200, unit: g, category: grains }
  - { name: tomatoes, qty: 200, unit: g, category: produce }
  - { name: spinach, qty: 80, unit: g, category: produce }
  - { name: garlic cloves, qty: 4, category: produce }
  - { name: olive oil, qty: 2, unit: tbsp, category: pantry }
  - { name: lemons, qty: 0.5, category: produce }
  - { name: chilli flakes, category: spices }
  - { name: salt, category: spices }
steps:
  - Boil the pasta in salted water, keeping a cup of the water when you drain it.
  - Meanwhile, warm the sliced garlic and chilli in the oil. Add the chopped tomatoes and cook for 3 minutes.
  - Add the shrimp and cook for about 3 minutes, until pink and opaque.
  - Toss in the pasta, spinach, lemon juice and a splash of pasta water.
