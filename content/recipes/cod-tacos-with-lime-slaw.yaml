id: cod-tacos-with-lime-slaw
title: Cod tacos with lime slaw
summary: Light and quick, with four tacos each.
category: dinner
durationMin: 20
servings: 2
kcal: 626
proteinG: 46
carbG: 65
fatG: 22
ingredients:
  - { name: cod fillets, qty: 360, unit: g, category: protein }
  - { name: corn tortillas, qty: 8, category: grains }
  - { name: cabbage, qty: 200, unit: g, category: produce }
  - { name: low-fat Greek yogurt, qty: 100, unit: g, category: dairy }
  - { name: avocados, qty: 1, category: produce }
  - { name: limes, qty: 1, category: produce }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: mild chilli powder, qty: 2, unit: tsp, category: spices }
  - { name: fresh coriander, category: produce }
  - { name: salt, category: spices }
steps:
  - Shred the cabbage finely and mix it with the yogurt, half the lime juice and some salt.
  - Pat the cod dry, rub it with the chilli powder and salt, and fry it in the oil for about 3 minutes a side, until it flakes.
  - Heat the tortillas in a dry pan.
  - Fill them with slaw, fish and sliced avocado, and finish with coriander and the rest of the lime.
