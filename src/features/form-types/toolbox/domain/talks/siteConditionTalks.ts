import { msg } from '@lingui/core/macro';

export const siteConditionTalks = {
  noise: msg`Why it matters:
Noise takes your hearing slowly and without pain. It does not come back, and the ringing may never stop.

Points to cover:
• If you must raise your voice to someone an arm’s length away, protect your ears.
• Choose the quieter tool, and move loud work away from other people.
• Roll a foam plug tight, pull your ear up and back, and hold the plug in while it swells.
• Keep hats and hair from under earmuffs. Wear plugs as well for the loudest work.
• Keep protection on for the whole job, and warn others before you start.
• Report ringing or muffled hearing after a shift.

Ask the crew:
1. What is the loudest work near us today?
2. How will we warn each other when we cannot hear?`,

  heatOrCold: msg`Why it matters:
Heat and cold both cloud your thinking, so you may be the last to notice that you are in danger. Roofs and attics are worse than the forecast.

Points to cover:
• Plan the hardest work for the mildest hours, and give new workers days to adjust.
• Drink water before you are thirsty, and take breaks in the shade or in a warm shelter.
• In the heat, stop and cool down for cramps, a headache or dizziness.
• In the cold, wear dry layers, and warm up if you shiver or your skin goes numb.
• Work in pairs and watch each other.
• Confusion, slurred speech or fainting is an emergency. Call for help, and start cooling or warming the person.

Ask the crew:
1. What weather do we expect, and when are our breaks?
2. Where are the water and the shelter?`,

  slipsAndTrips: msg`Why it matters:
A cord or a scrap of pipe on the floor can put you off work for weeks. With a load in your hands, you cannot catch yourself.

Points to cover:
• Clean up as you go, and stack material away from walkways and stairs.
• Run cords and hoses overhead or along the wall.
• Deal with water, oil, mud and ice as soon as you see them.
• Cover and mark every hole in the floor.
• Light your path, and never carry a load that blocks your view.
• Wear boots with good tread, use the handrail, and stop walking to use your phone.

Ask the crew:
1. What did you step over on your way in today?
2. Where do our scrap and our deliveries go?`,

  traffic: msg`Why it matters:
The driver of a truck or a forklift may not see you at all. On a noisy site, you may not hear it backing up.

Points to cover:
• Wear clean hi-vis on top of everything else.
• Keep to the walkways, and put cones or barriers around your work and your van.
• Make eye contact, and wait for the driver’s signal, before you come close.
• Never stand behind a vehicle, or between one and a wall.
• Back up with a spotter. If you lose sight of the spotter, stop.
• Put away phones and earbuds wherever vehicles move.

Ask the crew:
1. Which deliveries and machines will cross our path today?
2. Who is our spotter, and which signals do we use?`,

  workingAlone: msg`Why it matters:
A small injury becomes a serious one when nobody knows that you are hurt. On a roof or in a mechanical room, it could be hours before anyone comes.

Points to cover:
• Tell your contact exactly where you will be, and when you expect to finish.
• Agree on check-in times, and on what happens if you miss one.
• Keep a charged phone or radio on you, and test it where you work.
• Make sure that a door or a roof hatch cannot lock behind you.
• Wait for a second person before live testing, a confined space or work in a harness.
• Leave if you feel unwell or unsafe, and always check out when you go.

Ask the crew:
1. Who will be alone today, and who checks on them?
2. What do we do when someone does not answer?`,
};
