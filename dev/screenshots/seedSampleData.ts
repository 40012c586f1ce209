export default function seedSampleData(): void {}
