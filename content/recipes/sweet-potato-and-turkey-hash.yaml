id: sweet-potato-and-turkey-hash
title: Sweet potato and turkey hash
summary: One pan of crisp sweet potato and smoky turkey, with eggs cooked on top.
category: breakfast
durationMin: 30
servings: 3
kcal: 529
proteinG: 32
carbG: 47
fatG: 24
ingredients:
  - { name: sweet potatoes, qty: 600, unit: g, category: produce }
  - { name: ground turkey, qty: 350, unit: g, category: protein }
  - { name: eggs, qty: 3, category: protein }
  - { name: onions, qty: 1, category: produce }
  - { name: red peppers, qty: 1, category: produce }
  - { name: olive oil, qty: 2, unit: tbsp, category: pantry }
  - { name: smoked paprika, qty: 2, unit: tsp, category: spices }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Cut the sweet potatoes into small dice. Fry them in the oil in a wide, covered pan for 10 minutes, turning twice.
  - Add the chopped onion and pepper, and cook uncovered for 4 minutes.
  - Push the vegetables aside, add the turkey, paprika, salt and pepper, and brown it until no pink remains.
  - Mix everything, make a hollow for each egg and crack it in. Cover for about 4 minutes, until the whites set.
