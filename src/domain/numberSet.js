/** A number set is an ascending array without duplicates. */
export function createNumberSet(numbers) {
  return [...new Set(numbers)].sort((first, second) => first - second);
}

export function toggleNumber(numbers, number) {
  return numbers.includes(number)
    ? numbers.filter(member => member !== number)
    : createNumberSet([...numbers, number]);
}
