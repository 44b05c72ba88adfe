package account

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const (
	codeLength = 6
	// codeAlphabet omits 0, 1, I and O, which look alike. Its 32 symbols divide 256 without bias.
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

func generateCode() string {
	code := make([]byte, codeLength)
	_, _ = rand.Read(code) // crypto/rand.Read never returns an error.
	for index, value := range code {
		code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	return string(code)
}

func normalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || character == '-' {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func trimOptional(text *string) string {
	if text == nil {
		return ""
	}
	return strings.TrimSpace(*text)
}
