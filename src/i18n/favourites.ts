import { formatPrice } from './format';

export const favouriteStrings = {
  title: 'المفضلة',
  add: 'أضف إلى المفضلة',
  remove: 'أزل من المفضلة',
  unavailable: 'لم يعد متاحاً',
  priceDrop: (amount: number) => `نزل ${formatPrice(amount)}`,
  emptyTitle: 'مفضلتك فارغة',
  emptyMessage: 'اضغط القلب على أي إعلان يعجبك، وتجده هنا مع أي نزول في سعره.',
  guestTitle: 'احتفظ بما يعجبك',
  guestMessage: 'سجّل الدخول لتجمع إعلاناتك المفضلة في مكان واحد، وتعرف إذا نزل سعرها.',
};
