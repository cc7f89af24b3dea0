import { msg } from '@lingui/core/macro';

export const heightTalks = {
  roofEdge: msg`Why it matters:
A fall from a roof can kill, and it often starts with one step backward. A skylight may look solid and still not hold you.

Points to cover:
• Walk the roof first. Find every edge, hatch, skylight and soft spot.
• Put up guardrails or tie off before you bring up any material.
• Cover each opening, fasten the cover down and mark it.
• Check your harness, lanyard and anchor before you clip on.
• Never sit, stand or set a load on a skylight.
• Face the way you are walking, and come down for wind, ice or lightning.

Ask the crew:
1. Where are today’s edges and openings, and where do we tie off?
2. If someone is left hanging in a harness, how do we get them down?`,

  ladder: msg`Why it matters:
We use ladders so often that we stop looking at them. A fall from only a few rungs up can break a wrist, a hip or a skull.

Points to cover:
• Check the rails, rungs, feet and locks. Tag a damaged ladder and take it away.
• Choose a ladder that is tall enough, and stay off the top steps.
• Set it on firm, level ground, clear of doors and power lines.
• Secure an extension ladder, and let it reach well above the landing.
• Face the ladder and keep three points of contact. Pull tools up with a rope.
• Keep your body between the rails. If you cannot reach, climb down and move it.

Ask the crew:
1. Which of today’s jobs would be safer from a lift or a platform?
2. Is there a ladder on this site that you do not trust?`,

  lift: msg`Why it matters:
A lift can tip over, throw you out or pin you against a beam. One wheel in a hole is enough.

Points to cover:
• Run only a lift that you are trained on.
• Inspect it before the shift, and test the emergency stop and the ground controls.
• Walk the route. Look for holes, ramps, soft ground and debris.
• Look up before you go up, for beams, pipes and power lines.
• Close the gate, keep both feet on the floor, and tie off where the lift or the site calls for it.
• Stay within the load and wind limits on its plate. Duct and sheets catch the wind.

Ask the crew:
1. Who on the ground knows how to lower this lift?
2. Where could someone be pinned or a wheel drop today?`,

  cranePick: msg`Why it matters:
A load that swings or drops gives no time to move. A pick is safe only when everyone knows the plan before the hook goes up.

Points to cover:
• Go over the lift plan: the weight, the path, the landing spot and any power lines.
• Inspect slings, shackles and hooks, and use the unit’s own lifting points.
• Close off the path and the crane’s swing. Nobody stands under the load.
• One person gives the signals, but anyone may call a stop.
• Guide the load with tag lines, and never stand between it and a wall or an edge.
• Keep hands and feet out from under it as it lands. Stop if the wind picks up.

Ask the crew:
1. Who is giving the signals, and what is the signal to stop?
2. Where will you go if the load swings toward you?`,

  overheadWork: msg`Why it matters:
A dropped wrench or a length of duct can kill someone below. People who walk through our area rarely look up.

Points to cover:
• Barricade the area below, and tell the other trades.
• Tether your tools, and keep screws and small parts in a closed pouch.
• Support each piece until all of its hangers are fastened.
• Check for wires and pipes before you drill.
• Wear a hard hat and eye protection, and get close enough that you need not stretch.
• Leave nothing loose on a ladder, a duct or a ceiling tile.

Ask the crew:
1. Who will be working above or below us today?
2. How will people get past while the area is closed?`,
};
