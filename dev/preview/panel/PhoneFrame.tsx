import { useState } from 'react';

const DEFAULT_SIZE = { width: 390, height: 844 };
const PHONE_SIZES = [
  { width: 320, height: 568 },
  DEFAULT_SIZE,
  { width: 430, height: 932 },
];

export function PhoneFrame() {
  const [selectedSize, setSelectedSize] = useState(DEFAULT_SIZE);

  return (
    <aside className="phone">
      <iframe title="Bohni app" src="./app.html" {...selectedSize} />
      <div className="sizes" role="group" aria-label="Phone size">
        {PHONE_SIZES.map((size) => (
          <button
            key={size.width}
            type="button"
            aria-pressed={size === selectedSize}
            onClick={() => setSelectedSize(size)}
          >
            {size.width} × {size.height}
          </button>
        ))}
      </div>
    </aside>
  );
}
