id: steak-eggs-and-potatoes
title: Steak, eggs and potatoes
summary: The big plate for the morning after a heavy day.
category: breakfast
durationMin: 25
servings: 2
kcal: 637
proteinG: 46
carbG: 48
fatG: 29
ingredients:
  - { name: sirloin steak, qty: 250, unit: g, category: protein }
  - { name: eggs, qty: 4, category: protein }
  - { name: potatoes, qty: 500, unit: g, category: produce }
  - { name: tomatoes, qty: 200, unit: g, category: produce }
  - { name: olive oil, qty: 2, unit: tbsp, category: pantry }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Dice the potatoes, boil them for 5 minutes and drain well. Fry them in half the oil until crisp, then set them aside.
  - Season the steak and sear it in the rest of the oil over high heat for about 3 minutes a side. Rest it for 5 minutes.
  - Lower the heat and fry the eggs and halved tomatoes in the same pan.
  - Slice the steak across the grain and serve everything together.
