id: jerky-and-cheddar-mash
title: Jerky and cheddar mash
summary: Light to carry and very welcome at a cold camp.
category: trail
durationMin: 15
servings: 1
kcal: 758
proteinG: 38
carbG: 82
fatG: 32
ingredients:
  - { name: instant potato flakes, qty: 80, unit: g, category: pantry }
  - { name: beef jerky, qty: 45, unit: g, category: protein }
  - { name: cheddar, qty: 40, unit: g, category: dairy }
  - { name: whole milk powder, qty: 25, unit: g, category: dairy }
  - { name: garlic powder, qty: 0.5, unit: tsp, category: spices }
  - { name: black pepper, category: spices }
steps:
  - At home, bag the potato flakes with the milk powder, garlic powder and pepper. Snip the jerky small and pack it apart.
  - In camp, bring the jerky to the boil in two mugs of water for each serving, and let it stand, covered, for 10 minutes.
  - Reheat it, take it off the stove, and stir in the potato mix and then the diced cheddar.
