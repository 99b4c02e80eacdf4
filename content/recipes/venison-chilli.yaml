id: venison-chilli
title: Venison chilli
summary: A pot for the freezer. Lean ground beef works if the season was unkind.
category: dinner
durationMin: 70
servings: 6
kcal: 698
proteinG: 47
carbG: 87
fatG: 18
ingredients:
  - { name: ground venison, qty: 900, unit: g, category: protein }
  - { name: 'canned kidney beans, drained', qty: 480, unit: g, category: pantry }
  - { name: canned tomatoes, qty: 800, unit: g, category: pantry }
  - { name: long-grain rice, qty: 420, unit: g, category: grains }
  - { name: onions, qty: 2, category: produce }
  - { name: red peppers, qty: 2, category: produce }
  - { name: garlic cloves, qty: 4, category: produce }
  - { name: beef stock, qty: 300, unit: ml, category: pantry }
  - { name: olive oil, qty: 2, unit: tbsp, category: pantry }
  - { name: mild chilli powder, qty: 6, unit: tsp, category: spices }
  - { name: ground cumin, qty: 3, unit: tsp, category: spices }
  - { name: cocoa powder, qty: 1, unit: tbsp, category: pantry }
  - { name: salt, category: spices }
steps:
  - Brown the venison in the oil in batches over high heat, and set it aside.
  - Soften the chopped onions, peppers and garlic in the same pot, then stir in the spices and cocoa.
  - Return the meat with the tomatoes and stock. Simmer, half covered, for 40 minutes.
  - Add the beans and cook for 15 minutes more while you boil the rice. Salt to taste.
