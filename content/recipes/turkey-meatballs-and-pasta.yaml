id: turkey-meatballs-and-pasta
title: Turkey meatballs and pasta
summary: Meatballs simmered in tomato sauce, for the night before a long effort.
category: dinner
durationMin: 40
servings: 4
kcal: 705
proteinG: 44
carbG: 87
fatG: 20
ingredients:
  - { name: ground turkey, qty: 500, unit: g, category: protein }
  - { name: pasta, qty: 360, unit: g, category: grains }
  - { name: canned tomatoes, qty: 800, unit: g, category: pantry }
  - { name: breadcrumbs, qty: 50, unit: g, category: grains }
  - { name: eggs, qty: 1, category: protein }
  - { name: parmesan, qty: 40, unit: g, category: dairy }
  - { name: onions, qty: 1, category: produce }
  - { name: garlic cloves, qty: 3, category: produce }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: dried oregano, qty: 2, unit: tsp, category: spices }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Mix the turkey, breadcrumbs, egg, half the grated parmesan, salt and pepper. With wet hands, roll walnut-sized balls.
  - Brown them in the oil in a wide pan, then lift them out.
  - Soften the chopped onion and garlic in the pan, and add the tomatoes and oregano.
  - Return the meatballs and simmer for 15 minutes, until cooked through, while you boil the pasta.
  - Toss the pasta in the sauce and top with the rest of the parmesan.
