import { msg } from '@lingui/core/macro';

export const airQualityTalks = {
  refrigerant: msg`Why it matters:
Refrigerant freezes skin and eyes, and pushes the air out of a room. Some kinds burn, and many give off poison in a flame.

Points to cover:
• Read the nameplate. Know the refrigerant, and use tools that are made for it.
• Wear goggles and gloves whenever you connect or remove a hose.
• Ventilate. Most refrigerants collect in pits and other low places.
• Recover the charge, and prove that there is no pressure, before you cut or braze.
• Pressure test with dry nitrogen and a regulator, never with oxygen.
• Weigh a recovery cylinder as you fill it, and keep it secured and away from heat.

Ask the crew:
1. Which refrigerant are we handling today, and can it burn?
2. What do you do if it sprays on your skin or in your eyes?`,

  gasOrCo: msg`Why it matters:
A gas leak needs only a spark. Carbon monoxide has no smell, and it can confuse you before you know that you are in trouble.

Points to cover:
• Find the gas shut-off before you start. Close it and lock it before you open a line.
• Test every joint with leak solution or a detector, never with a flame.
• Wear a working CO monitor near burners, heaters and engines.
• Run generators outdoors, far from doors and air intakes.
• If you smell gas, touch no switch. Get everyone out and call from outside.
• If the monitor sounds, or you feel dizzy or sick or your head aches, get to fresh air and call for help.

Ask the crew:
1. Where is the gas shut-off on this site?
2. What is burning fuel near us today, and where does its exhaust go?`,

  silica: msg`Why it matters:
Drilling concrete or block makes dust too fine to see, and it scars your lungs for good. Fibreglass irritates your skin, eyes and throat.

Points to cover:
• Catch dust at the tool with a shroud and a HEPA vacuum, or cut wet.
• Wear the respirator that you were fitted for, and check its seal each time.
• Keep other people out of the dust.
• Cut insulation with a knife, and wear gloves, sleeves and goggles.
• Clean up with the vacuum or with water. Never sweep dry or blow dust with air.
• Wash before you eat, and keep dusty clothes out of your home.

Ask the crew:
1. Which of today’s jobs will make dust, and how will we catch it?
2. Does everyone have a respirator that fits, with fresh filters?`,

  suspectedAsbestos: msg`Why it matters:
You cannot tell asbestos by looking at it. Breathing its dust can cause cancer many years later, with no warning on the day.

Points to cover:
• In an older building, ask for the asbestos survey before you cut or drill.
• Suspect old pipe and boiler insulation, duct tape and wrap, sprayed coatings and tiles.
• If you are not sure, stop. Do not touch it or take a sample yourself.
• Keep people away, have the fans turned off and tell your supervisor.
• Do not sweep or vacuum it. If it is on your clothes, call for help before you go anywhere else.
• Go back only when a qualified person has cleared the area.

Ask the crew:
1. Have we seen the survey for the rooms that we work in today?
2. Who do you call if you find something suspect?`,

  confinedSpace: msg`Why it matters:
The air in a tank, a pit or a large duct can knock you out in a few breaths. People who rush in to help often die too.

Points to cover:
• Go in only with training, a permit and a rescue plan.
• Lock out every fan, damper and pipe that feeds the space.
• Test the air from outside, at the top, middle and bottom, and keep testing.
• Ventilate with fresh air. Keep engines and gas cylinders outside.
• An attendant stays at the opening. Come out at once if told to, or if the monitor sounds.
• If someone collapses, do not go in. Call for rescue.

Ask the crew:
1. Which spaces on this job count as confined?
2. Who is the attendant, and how do they call for rescue?`,
};
