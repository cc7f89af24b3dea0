/** The units that work orders and orders offer. Any other may be typed. */
export const itemUnits =
  'ea,pc,ft,in,sq ft,m,lb,kg,gal,L,length,sheet,roll,box,bundle,pail,tube,set,lot,hr,day,trip'.split(
    ',',
  );
