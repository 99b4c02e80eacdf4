id: chicken-fried-rice
title: Chicken fried rice
summary: Better than the takeaway, and quicker still with rice left from last night.
category: lunch
durationMin: 30
servings: 2
kcal: 624
proteinG: 40
carbG: 79
fatG: 15
ingredients:
  - { name: chicken, qty: 200, unit: g, category: protein }
  - { name: long-grain rice, qty: 160, unit: g, category: grains }
  - { name: eggs, qty: 2, category: protein }
  - { name: frozen peas, qty: 120, unit: g, category: other }
  - { name: carrots, qty: 1, category: produce }
  - { name: spring onions, qty: 3, category: produce }
  - { name: garlic cloves, qty: 2, category: produce }
  - { name: soy sauce, qty: 2, unit: tbsp, category: pantry }
  - { name: vegetable oil, qty: 1, unit: tbsp, category: pantry }
  - { name: salt, category: spices }
steps:
  - Boil the rice until just tender, drain it, and spread it on a tray to steam dry.
  - Cut the chicken into small pieces, salt it lightly, and stir-fry it in the oil over high heat for 5 minutes, until cooked through.
  - Add the finely diced carrot, chopped garlic and peas, and fry for 3 minutes.
  - Push everything aside, scramble the eggs in the gap, then add the rice and soy sauce.
  - Toss until the rice is very hot, and finish with the sliced spring onions.
