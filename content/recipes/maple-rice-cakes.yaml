id: maple-rice-cakes
title: Maple rice cakes
summary: Soft, mild carbohydrate that is easy to eat on the move.
category: trail
isVegetarian: true
durationMin: 30
servings: 8
kcal: 228
proteinG: 3
carbG: 45
fatG: 4
ingredients:
  - { name: short-grain rice, qty: 320, unit: g, category: grains }
  - { name: coconut milk, qty: 150, unit: ml, category: pantry }
  - { name: maple syrup, qty: 4, unit: tbsp, category: pantry }
  - { name: raisins, qty: 60, unit: g, category: pantry }
  - { name: cinnamon, qty: 1, unit: tsp, category: spices }
  - { name: salt, qty: 0.5, unit: tsp, category: spices }
steps:
  - Without rinsing it, simmer the rice, covered, with the coconut milk and one and a half times its volume of water for 18 minutes.
  - Stir in the syrup, raisins, cinnamon and salt.
  - Press it into a lined tin, about two fingers deep. Refrigerate within an hour and leave overnight.
  - Cut into squares and wrap them in foil. Cooked rice spoils when warm, so carry them cold and eat them in the first 2 hours.
