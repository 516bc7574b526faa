import React, { useState } from 'react';
import type { DateTimeInputProps } from '../src/device/types';

/** Stands in for the phone's pickers, which never hand back a half-typed value. */
const BrowserDateTimeInput: React.FC<DateTimeInputProps> = ({ label, mode, value, onChange, children }) => {
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  return (
    <div className="picker">
      <div aria-hidden>{children}</div>
      <input
        type={mode === 'datetime' ? 'datetime-local' : mode}
        aria-label={label}
        value={halfTyped ?? value}
        onBlur={() => setHalfTyped(null)}
        onChange={({ target }) => {
          const whole = /^(\d\d:|[1-9]\d{3}-)/.test(target.value);
          setHalfTyped(whole ? null : target.value);
          if (whole) {
            onChange(target.value);
          }
        }}
      />
    </div>
  );
};

export default BrowserDateTimeInput;
