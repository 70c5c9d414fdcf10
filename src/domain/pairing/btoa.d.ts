/** Built into Hermes, but missing from React Native's global types. */
declare function btoa(binaryString: string): string;
