id: beef-and-broccoli-stir-fry
title: Beef and broccoli stir-fry
summary: Thin steak, a very hot pan, and plenty of ginger.
category: dinner
durationMin: 25
servings: 3
kcal: 665
proteinG: 45
carbG: 83
fatG: 17
ingredients:
  - { name: sirloin steak, qty: 450, unit: g, category: protein }
  - { name: long-grain rice, qty: 240, unit: g, category: grains }
  - { name: broccoli, qty: 450, unit: g, category: produce }
  - { name: garlic cloves, qty: 3, category: produce }
  - { name: fresh ginger, qty: 20, unit: g, category: produce }
  - { name: soy sauce, qty: 4, unit: tbsp, category: pantry }
  - { name: brown sugar, qty: 1, unit: tbsp, category: pantry }
  - { name: vegetable oil, qty: 2, unit: tbsp, category: pantry }
  - { name: spring onions, qty: 3, category: produce }
steps:
  - Put the rice on to boil. Slice the steak thinly across the grain.
  - Sear the steak in half the oil over high heat, in batches, for about a minute a side. Set it aside.
  - Fry small broccoli florets in the rest of the oil for 2 minutes. Add a splash of water and cover for 2 more.
  - Add the grated garlic and ginger, soy sauce and sugar, then the steak. Toss until glossy.
  - Serve on the rice with the sliced spring onions.
