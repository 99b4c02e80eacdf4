id: beef-burrito-bowls
title: Beef burrito bowls
summary: Four lunches from one pan of spiced beef and a pot of lime rice.
category: lunch
durationMin: 30
servings: 4
kcal: 666
proteinG: 38
carbG: 86
fatG: 20
ingredients:
  - { name: lean ground beef, qty: 500, unit: g, category: protein }
  - { name: long-grain rice, qty: 280, unit: g, category: grains }
  - { name: 'canned pinto beans, drained', qty: 240, unit: g, category: pantry }
  - { name: frozen sweetcorn, qty: 160, unit: g, category: other }
  - { name: salsa, qty: 200, unit: g, category: pantry }
  - { name: avocados, qty: 1, category: produce }
  - { name: romaine lettuce, qty: 120, unit: g, category: produce }
  - { name: limes, qty: 1, category: produce }
  - { name: mild chilli powder, qty: 3, unit: tsp, category: spices }
  - { name: ground cumin, qty: 1, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Boil the rice, drain it, and stir in the lime juice and a little salt.
  - Brown the beef in a hot, dry pan, breaking it up, until no pink remains.
  - Add the spices, beans, sweetcorn and half the salsa, and simmer for 6 minutes.
  - Serve over the rice with shredded lettuce, sliced avocado and the rest of the salsa. Chill spare portions within an hour.
