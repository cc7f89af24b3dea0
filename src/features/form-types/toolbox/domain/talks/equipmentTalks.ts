import { msg } from '@lingui/core/macro';

export const equipmentTalks = {
  sharpMetal: msg`Why it matters:
A fresh edge on sheet metal cuts like a knife. One slip can reach a tendon and cost you the use of a hand for months.

Points to cover:
• Wear cut-resistant gloves and cover your forearms.
• Lift and place each piece. Never slide your hand along an edge.
• Deburr or fold the edges that someone will reach past.
• Hold the work firmly, cut away from your body and wear eye protection.
• Put offcuts straight into the bin. If a piece falls, let it fall.
• Clean and report every cut. Press hard on a deep one and call for help.

Ask the crew:
1. Does anyone need new gloves or sleeves?
2. Where is the first aid kit, and who gives first aid today?`,

  liveElectrical: msg`Why it matters:
A live wire looks the same as a dead one. Ordinary building power can stop your heart, and an arc can burn you without a touch.

Points to cover:
• Find every source. A unit may have a second feed or separate control power.
• Switch it off, put on your own lock and tag, and keep the key.
• Prove your meter on a live source, test the circuit, then prove the meter again.
• Capacitors and drives hold a charge. Wait as long as the label says, then test.
• Leave live testing to a qualified person with the right gear.
• Use ground-fault protection, and take damaged cords out of service.

Ask the crew:
1. What are we locking out today, and where is each disconnect?
2. If someone is getting a shock, how do you cut the power without touching them?`,

  beltsAndFans: msg`Why it matters:
A belt pulls in a finger faster than you can let go. A stopped fan can start by itself on a timer, a thermostat or a remote signal.

Points to cover:
• Lock out at the disconnect, then try to start the unit to prove that it is off.
• Let the wheel stop by itself. Never slow it with a hand or a tool.
• Block the wheel, because air moving in the duct can turn it.
• Slacken the motor to change a belt. Do not roll the belt over the pulley.
• Tuck in loose clothes and hair, and take off rings and neck cords.
• Take out tools and blocks, refit every guard and warn everyone before you restart.

Ask the crew:
1. Which units here can start without warning?
2. Has anyone seen a guard that is loose or missing?`,

  hotWork: msg`Why it matters:
Sparks travel far and drop through small gaps. A fire can start inside a wall or a roof long after the torch is off.

Points to cover:
• Get the permit, and do what it says, before you braze, weld or grind.
• Move what can burn and cover the rest. Check below and behind the wall too.
• Keep a charged extinguisher within reach.
• Post a fire watch during the work, and afterward for as long as the permit says.
• Check hoses for leaks, and keep cylinders upright and secured.
• Ventilate the fumes, and protect your eyes and skin.

Ask the crew:
1. Who is the fire watch today, and until when?
2. How do we raise the alarm, and where do we meet?`,

  manualLifting: msg`Why it matters:
Backs and shoulders wear out one lift at a time. An injury that takes a second can stay with you for the rest of your working life.

Points to cover:
• Use a cart, a hoist or a duct lift first, and have material dropped near the work.
• Test the weight. Get help with anything heavy, long or awkward.
• Clear your path, and know where you will set the load down.
• Keep the load close, bend your knees and lift smoothly.
• Turn with your feet. Do not twist your back.
• When two people carry, one calls the moves. Speak up before you lose your grip.

Ask the crew:
1. What is the heaviest thing that we move today, and how will we move it?
2. Which task leaves you sore, and how could we change it?`,
};
