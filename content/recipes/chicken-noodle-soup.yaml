id: chicken-noodle-soup
title: Chicken noodle soup
summary: For cold days and tired legs, with enough noodles to be lunch.
category: lunch
durationMin: 40
servings: 4
kcal: 542
proteinG: 43
carbG: 60
fatG: 14
ingredients:
  - { name: chicken thighs, qty: 600, unit: g, category: protein }
  - { name: egg noodles, qty: 280, unit: g, category: grains }
  - { name: carrots, qty: 3, category: produce }
  - { name: celery sticks, qty: 3, category: produce }
  - { name: onions, qty: 1, category: produce }
  - { name: chicken stock, qty: 1800, unit: ml, category: pantry }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: dried thyme, qty: 1, unit: tsp, category: spices }
  - { name: parsley, category: produce }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Chop the onion, carrots and celery, and soften them in the oil in a large pot for 6 minutes.
  - Add the stock, thyme and boneless, skinless thighs. Simmer for 20 minutes, until the chicken is cooked through.
  - Lift out the chicken and shred it while the noodles cook in the broth.
  - Return the chicken, season, and finish with chopped parsley.
