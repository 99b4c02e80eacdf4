id: smoked-salmon-bagel
title: Smoked salmon bagel
summary: Lemony yogurt stands in for cream cheese and adds protein.
category: breakfast
durationMin: 5
servings: 1
kcal: 433
proteinG: 35
carbG: 58
fatG: 7
ingredients:
  - { name: bagels, qty: 1, category: grains }
  - { name: smoked salmon, qty: 90, unit: g, category: protein }
  - { name: low-fat Greek yogurt, qty: 70, unit: g, category: dairy }
  - { name: cucumber, qty: 50, unit: g, category: produce }
  - { name: spring onions, qty: 1, category: produce }
  - { name: lemons, qty: 0.25, category: produce }
  - { name: black pepper, category: spices }
steps:
  - Split and toast the bagel.
  - Mix the yogurt with the finely sliced spring onion, the lemon juice and plenty of pepper.
  - Spread it on both halves, then layer on sliced cucumber and the salmon.
