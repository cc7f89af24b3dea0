import { buildPrice, createPriceActions } from '../../priceActions';

const descriptions = ['Belt', 'Filter', 'Damper'];

/** An operation on a random price. Without one, it is skipped. */
const createPriceOperation = changePrice => async context => {
  const prices = createPriceActions(context.device);
  const price = context.pick(await prices.listPrices());
  return price !== undefined && changePrice(prices, price.description, context);
};

export const operations = {
  importPrices: ({ device, pick }) =>
    createPriceActions(device).importPrices(
      descriptions
        .slice(pick([0, 1, 2]))
        .map(description => buildPrice(description, { rate: pick([10, 12]) })),
    ),

  editPrice: createPriceOperation((prices, description, { createText, pick }) =>
    prices.editPrice(description, pick([{ unit: createText() }, { unit: '' }, { rate: 15 }])),
  ),

  deletePrice: createPriceOperation((prices, description) => prices.deletePrice(description)),
};

export const readSharedState = device => createPriceActions(device).listPrices();
